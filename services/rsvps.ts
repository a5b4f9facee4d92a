import { collection, collectionGroup, where } from 'firebase/firestore';

import { MAX_EVENT_DURATION_MS } from '@/domain/events/schemas';
import { deleteRsvpContract, setRsvpContract, type SetRsvpInput } from '@/domain/rsvps/contracts';
import { type Rsvp, rsvpSchema, type RsvpState } from '@/domain/rsvps/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import { getPastHostEventsSource } from './events';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource, MAX_COUNT } from './list-source';
import { callFunction } from './request';

export function getRsvpSource(
  firebase: FirebaseClients,
  eventId: string,
  userId: string
): DocumentSource<Rsvp> {
  return createDocumentSource(firebase, ['events', eventId, 'rsvps', userId], rsvpSchema);
}

/** An event's RSVPs in one state, earliest first. */
export function getAttendeesSource(
  { db }: FirebaseClients,
  eventId: string,
  state: RsvpState
): ListSource<Rsvp> {
  return createListSource({
    key: ['rsvps', 'event', eventId, state],
    collection: collection(db, 'events', eventId, 'rsvps'),
    filters: [where('state', '==', state)],
    sortBy: ['updatedAt', 'asc'],
    schema: rsvpSchema,
  });
}

/** The member's RSVPs to events that can still be running at `now`, soonest first. */
export function getUpcomingRsvpsSource(
  { db }: FirebaseClients,
  userId: string,
  now: number
): ListSource<Rsvp> {
  return createListSource({
    key: ['rsvps', userId, 'upcoming'],
    collection: collectionGroup(db, 'rsvps'),
    filters: [
      where('userId', '==', userId),
      where('eventStartAt', '>', now - MAX_EVENT_DURATION_MS),
    ],
    sortBy: ['eventStartAt', 'asc'],
    schema: rsvpSchema,
  });
}

/** The member's Going RSVPs to live events that have ended, latest first. */
export function getPastRsvpsSource(
  { db }: FirebaseClients,
  userId: string,
  now: number
): ListSource<Rsvp> {
  return createListSource({
    key: ['rsvps', userId, 'past'],
    collection: collectionGroup(db, 'rsvps'),
    filters: [
      where('userId', '==', userId),
      where('state', '==', 'going'),
      where('eventStatus', '==', 'live'),
      where('eventEndAt', '<=', now),
    ],
    sortBy: ['eventEndAt', 'desc'],
    schema: rsvpSchema,
  });
}

/** Counts the ended live events that the member hosted or was Going to, up to `MAX_COUNT`. */
export async function countAttendedEvents(
  firebase: FirebaseClients,
  userId: string,
  now: number
): Promise<number> {
  const [hostedCount, goingCount] = await Promise.all([
    getPastHostEventsSource(firebase, userId, now).fetchCount(),
    getPastRsvpsSource(firebase, userId, now).fetchCount(),
  ]);
  return Math.min(hostedCount + goingCount, MAX_COUNT);
}

export async function setRsvp(firebase: FirebaseClients, input: SetRsvpInput): Promise<void> {
  await callFunction(firebase, setRsvpContract, input);
}

export async function deleteRsvp(firebase: FirebaseClients, eventId: string): Promise<void> {
  await callFunction(firebase, deleteRsvpContract, { eventId });
}
