import { union } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { InboxEntry } from '@/domain/notifications/schemas';
import { logError } from '@/lib/log';
import { getInboxSource, markInboxRead } from '@/services/notifications';

import type { SourceOptions } from '../core/query-options';
import { useIsOnline } from '../core/use-connection';
import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useUserId } from '../session/session-store';

function useInboxList(filter: 'all' | 'unread', options?: SourceOptions): List<InboxEntry> {
  const firebase = useFirebase();
  const userId = useUserId();
  const list = useList(userId ? getInboxSource(firebase, userId, filter) : null, options);
  return { ...list, items: useUnblockedItems(list.items, 'actorId') };
}

/** The newest unread entries. The root keeps the listener that updates them. */
export function useUnreadEntries(options?: SourceOptions): InboxEntry[] {
  return useInboxList('unread', options).items;
}

interface Inbox {
  list: List<InboxEntry>;
  /** The entries that were unread at some time during this visit. */
  newEntryIds: string[];
}

/** Showing the inbox marks its entries as read. */
export function useInbox(): Inbox {
  const firebase = useFirebase();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const list = useInboxList('all', { isLive: true, isPersisted: true });
  const unreadEntries = list.items.filter(({ isRead }) => !isRead);

  const [newEntryIds, setNewEntryIds] = useState<string[]>([]);
  const unreadIds = unreadEntries.map(({ id }) => id);
  if (unreadIds.some(id => !newEntryIds.includes(id)))
    setNewEntryIds(union(newEntryIds, unreadIds));

  const readUntil = unreadEntries[0]?.createdAt;
  useEffect(() => {
    if (readUntil === undefined || !isFocused || !isOnline) return;
    markInboxRead(firebase, readUntil).catch(error =>
      logError(`Marking the inbox as read until ${readUntil} failed`, error)
    );
  }, [firebase, readUntil, isFocused, isOnline]);

  return { list, newEntryIds };
}
