import { getOwnEventsSource } from '@/services/events';
import { countAttendedEvents, getPastRsvpsSource } from '@/services/rsvps';

import { useFirebase } from '../core/use-dependencies';
import { useNow } from '../core/use-format-context';
import { useCountLabel } from '../core/use-list';
import { useUserId } from '../session/session-store';

/** The member's totals for display. Each is null until it has loaded. */
export function useEventCounts(): { hosted: string | null; attended: string | null } {
  const firebase = useFirebase();
  const userId = useUserId();
  const now = useNow();
  const attendedSource = userId
    ? {
        ...getPastRsvpsSource(firebase, userId, now),
        fetchCount: () => countAttendedEvents(firebase, userId, now),
      }
    : null;
  return {
    hosted: useCountLabel(userId ? getOwnEventsSource(firebase, userId) : null),
    attended: useCountLabel(attendedSource),
  };
}
