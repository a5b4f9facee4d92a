import type { Rsvp, RsvpState } from '@/domain/rsvps/schemas';
import { playSuccessHaptic } from '@/lib/haptics';
import { deleteRsvp, getAttendeesSource, getRsvpSource, setRsvp } from '@/services/rsvps';

import { type Action, useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { type List, useList } from '../core/use-list';
import { useUpcomingRsvps } from '../events/use-own-events';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useUserId } from '../session/session-store';

interface RsvpChoice {
  /** Null withdraws the RSVP. */
  state: RsvpState | null;
  petIds?: string[];
}

/** Null without an RSVP and for a guest, and undefined while it is unknown. */
export function useOwnRsvp(eventId: string): Rsvp | null | undefined {
  const firebase = useFirebase();
  const userId = useUserId();
  const source = userId ? getRsvpSource(firebase, eventId, userId) : null;
  const { data, isError } = useDocument(source, { isLive: true });
  const storedRsvp = useUpcomingRsvps().items.find(rsvp => rsvp.eventId === eventId);

  if (userId === null) return null;
  if (data !== undefined) return data;
  return storedRsvp ?? (isError ? null : undefined);
}

export function useChangeRsvp(eventId: string): Action<RsvpChoice, void> {
  const firebase = useFirebase();
  return useAction({
    perform: ({ state, petIds }: RsvpChoice) =>
      state ? setRsvp(firebase, { eventId, state, petIds }) : deleteRsvp(firebase, eventId),
    invalidates: [['rsvps'], ['events', eventId], ['events', 'upcoming']],
    onSuccess: playSuccessHaptic,
  });
}

/** Only members can read an event's RSVPs, so the list stays pending for a guest. */
export function useAttendees(eventId: string, state: RsvpState): List<Rsvp> {
  const firebase = useFirebase();
  const source = useUserId() ? getAttendeesSource(firebase, eventId, state) : null;
  const list = useList(source, { isLive: true });
  return { ...list, items: useUnblockedItems(list.items, 'userId') };
}
