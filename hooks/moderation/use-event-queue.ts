import { useMemo, useState } from 'react';

import { hasErrorReason } from '@/domain/core/errors';
import type { PetEvent } from '@/domain/events/schemas';
import { collapseReviewGroups } from '@/domain/hosting/decisions';
import { showErrorToast, showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import {
  approveEvent,
  getEventQueueSource,
  getHostRecordSource,
  rejectEvent,
} from '@/services/hosting';

import { type Action, useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { type List, useCountLabel, useList } from '../core/use-list';
import { useIsModerator } from '../session/session-store';

/** Soonest first, with one entry for a series. */
export function useEventQueue(): List<PetEvent> {
  const firebase = useFirebase();
  const list = useList(useIsModerator() ? getEventQueueSource(firebase) : null, { isLive: true });
  const items = useMemo(() => collapseReviewGroups(list.items), [list.items]);
  return { ...list, items };
}

/** Such as "3" or "25+". Null until the queue has loaded. */
export function useEventQueueCount(): string | null {
  const { items, isPending, error, hasNextPage } = useEventQueue();
  if (isPending || (error && items.length === 0)) return null;
  return hasNextPage ? `${items.length}+` : String(items.length);
}

interface HostRecord {
  approved: string;
  rejected: string;
}

/** The counts of a host's live events and of their rejected or removed ones. */
export function useHostRecord(hostId: string | null): HostRecord | null {
  const firebase = useFirebase();
  const approved = useCountLabel(hostId ? getHostRecordSource(firebase, hostId, ['live']) : null);
  const rejected = useCountLabel(
    hostId ? getHostRecordSource(firebase, hostId, ['rejected', 'removed']) : null
  );
  return approved && rejected ? { approved, rejected } : null;
}

interface EventReview {
  /** The revision that the moderator is reading, which a decision names. */
  event: PetEvent;
  hasNewRevision: boolean;
  showNewRevision: () => void;
  approval: Action<void, void>;
  rejection: Action<string, void>;
}

/** Keeps the displayed revision when the host edits, so an unread revision cannot be approved. */
export function useEventReview(latestEvent: PetEvent): EventReview {
  const firebase = useFirebase();
  const [readEvent, setReadEvent] = useState(latestEvent);
  const [refusedRevision, setRefusedRevision] = useState<number | null>(null);
  const hasNewRevision = latestEvent.revision !== readEvent.revision;
  // The refusal can arrive before or after the new revision.
  if (hasNewRevision && refusedRevision === readEvent.revision) setReadEvent(latestEvent);

  const input = { eventId: readEvent.id, revision: readEvent.revision };
  const options = {
    invalidates: [['events']],
    onError(error: Error) {
      if (hasErrorReason(error, 'event_revision_changed')) setRefusedRevision(input.revision);
      showErrorToast(error);
    },
  };
  const approval = useAction({
    ...options,
    perform: () => approveEvent(firebase, input),
    onSuccess: () => showToast(t('eventQueue.approved')),
  });
  const rejection = useAction({
    ...options,
    perform: (reason: string) => rejectEvent(firebase, { ...input, reason }),
    onSuccess: () => showToast(t('eventQueue.rejected')),
  });

  return {
    event: hasNewRevision ? readEvent : latestEvent,
    hasNewRevision,
    showNewRevision: () => setReadEvent(latestEvent),
    approval,
    rejection,
  };
}
