import { useQuery, useQueryClient } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { InboxEntry } from '@/domain/notifications/schemas';

import { syncDevice } from './sync-device';
import { useUnreadEntries } from './use-inbox';
import { useNotificationPermission } from './use-notification-permission';
import { useAdapters, useFirebase } from '../core/use-dependencies';
import { useStableCallback } from '../core/use-stable-callback';
import { useHiddenUserIds } from '../members/use-hidden-users';
import { useOwnSettings } from '../members/use-member';
import { useUserId } from '../session/session-store';

/**
 * A query, so that it runs at the start, in the foreground, on reconnecting, after a failure, when
 * an RSVP change invalidates `rsvps`, and when a value in its key changes.
 */
function useDeviceSync(newestEntryId: string | undefined): void {
  const firebase = useFirebase();
  const adapters = useAdapters();
  const userId = useUserId();
  const permission = useNotificationPermission();
  const reminderMinutes = useOwnSettings().data?.reminderMinutes;
  const hiddenUserIds = useHiddenUserIds();

  useQuery({
    queryKey: [
      'rsvps',
      userId,
      'deviceSync',
      { permission, reminderMinutes, hiddenUserIds, newestEntryId },
    ],
    queryFn: () => syncDevice({ firebase, adapters }, userId).then(() => null),
    enabled: permission !== undefined,
    // Without data, an invalidation would join a run that has already read the RSVPs.
    initialData: null,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Lists read each event once, so they would otherwise contradict the notification. */
function useEventRefresh(unreadEntries: InboxEntry[]): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const newestEntryId = unreadEntries[0]?.id;

  // Several entries can arrive together, such as for a cancelled series.
  const refreshEvents = useStableCallback(() => {
    for (const eventId of uniq(unreadEntries.map(entry => entry.eventId))) {
      void queryClient.invalidateQueries({ queryKey: ['events', eventId] });
    }
    void queryClient.invalidateQueries({ queryKey: ['rsvps', userId, 'upcoming'] });
  });
  useEffect(() => {
    if (newestEntryId !== undefined) refreshEvents();
  }, [newestEntryId, refreshEvents]);
}

export function useNotificationSync(): void {
  const { notifications } = useAdapters();
  // Without a push gateway, the inbox is how a running app learns of a change.
  const unreadEntries = useUnreadEntries({ isLive: true });
  useDeviceSync(unreadEntries[0]?.id);
  useEventRefresh(unreadEntries);
  useEffect(
    () => notifications.subscribeToTaps(({ eventId }) => router.push(`/event/${eventId}`)),
    [notifications]
  );
}
