import type { PetEvent } from '@/domain/events/schemas';
import { isCancelledOrRemoved } from '@/domain/events/status';
import { hasEventEnded } from '@/domain/events/time-filter';
import { hasAttended } from '@/domain/rsvps/rules';
import type { Rsvp, RsvpState } from '@/domain/rsvps/schemas';
import { excludeHiddenUsers } from '@/domain/safety/block-filter';
import {
  getEventSource,
  getOwnEventsSource,
  getOwnUpcomingEventsSource,
  getPastHostEventsSource,
} from '@/services/events';
import { getPastRsvpsSource, getUpcomingRsvpsSource } from '@/services/rsvps';

import { mergeLists } from './merge-lists';
import type { SourceOptions } from '../core/query-options';
import { useFirebase } from '../core/use-dependencies';
import { useDocuments } from '../core/use-document';
import { useNow } from '../core/use-format-context';
import { type List, useList } from '../core/use-list';
import { useHiddenUserIds } from '../members/use-hidden-users';
import { useUserId } from '../session/session-store';

export interface OwnEvent {
  event: PetEvent;
  role: RsvpState | 'host';
}

function toHostedList(list: List<PetEvent>): List<OwnEvent> {
  return { ...list, items: list.items.map(event => ({ event, role: 'host' })) };
}

/** Reads the event of each RSVP under the key that the detail screen uses. */
function useRsvpEvents(rsvps: List<Rsvp>, isPersisted: boolean): List<OwnEvent> {
  const firebase = useFirebase();
  const hiddenUserIds = useHiddenUserIds();
  const sources = rsvps.items.map(rsvp => getEventSource(firebase, rsvp.eventId));
  const queries = useDocuments(sources, { isPersisted });
  const isLoadingEvents = queries.some(query => query.isPending);
  const items = rsvps.items.flatMap((rsvp, index) => {
    const event = queries[index]?.data;
    return event ? [{ event, role: rsvp.state }] : [];
  });

  return {
    ...rsvps,
    items: excludeHiddenUsers(items, hiddenUserIds, item => item.event.hostId),
    isPending: rsvps.isPending || (isLoadingEvents && items.length === 0),
    error: rsvps.error ?? queries.find(query => query.error)?.error ?? null,
    isFetchingNextPage: rsvps.isFetchingNextPage || (isLoadingEvents && items.length > 0),
    refetch: () => Promise.all([rsvps.refetch(), ...queries.map(query => query.refetch())]),
  };
}

export function useUpcomingRsvps(): List<Rsvp> {
  const firebase = useFirebase();
  const userId = useUserId();
  const now = useNow();
  const source = userId ? getUpcomingRsvpsSource(firebase, userId, now) : null;
  return useList(source, { isPersisted: true });
}

export function useUpcomingHostedEvents(options?: Pick<SourceOptions, 'isLive'>): List<PetEvent> {
  const firebase = useFirebase();
  const userId = useUserId();
  const now = useNow();
  const source = userId ? getOwnUpcomingEventsSource(firebase, userId, now) : null;
  return useList(source, { ...options, isPersisted: true });
}

/** Events that the member hosts or has an RSVP to, soonest first. They are stored on the device. */
export function useUpcomingOwnEvents(): List<OwnEvent> {
  const now = useNow();
  const hosted = useUpcomingHostedEvents({ isLive: true });
  const joined = useRsvpEvents(useUpcomingRsvps(), true);
  const list = mergeLists([toHostedList(hosted), joined], ({ event }) => event.startAt);
  // An RSVP holder can take a cancelled event off this list, but its host cannot.
  const items = list.items.filter(
    ({ event, role }) =>
      !hasEventEnded(event, now) && (role !== 'host' || !isCancelledOrRemoved(event))
  );
  return { ...list, items };
}

export function useHostedOwnEvents(): List<OwnEvent> {
  const firebase = useFirebase();
  const userId = useUserId();
  return toHostedList(useList(userId ? getOwnEventsSource(firebase, userId) : null));
}

export function useAttendedOwnEvents(): List<OwnEvent> {
  const firebase = useFirebase();
  const userId = useUserId();
  const now = useNow();
  const hosted = useList(userId ? getPastHostEventsSource(firebase, userId, now) : null);
  const rsvps = useList(userId ? getPastRsvpsSource(firebase, userId, now) : null);
  const joined = useRsvpEvents(rsvps, false);
  const list = mergeLists([toHostedList(hosted), joined], ({ event }) => -event.endAt);
  return { ...list, items: list.items.filter(({ event, role }) => hasAttended(event, role, now)) };
}
