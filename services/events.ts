import { collection, type QueryConstraint, where } from 'firebase/firestore';

import { eventSchema, MAX_EVENT_DURATION_MS, type PetEvent } from '@/domain/events/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';

const PAST_PAGE_SIZE = 5;

function getLiveFilters(): QueryConstraint[] {
  return [where('status', '==', 'live'), where('isHidden', '==', false)];
}

export function getEventSource(
  firebase: FirebaseClients,
  eventId: string
): DocumentSource<PetEvent> {
  return createDocumentSource(firebase, ['events', eventId], eventSchema);
}

/** Every event that the member hosts, in any status, latest first. */
export function getOwnEventsSource({ db }: FirebaseClients, userId: string): ListSource<PetEvent> {
  return createListSource({
    key: ['events', 'own', userId, 'all'],
    collection: collection(db, 'events'),
    filters: [where('hostId', '==', userId)],
    sortBy: ['startAt', 'desc'],
    schema: eventSchema,
  });
}

/** The member's events that can still be running at `now`, soonest first. */
export function getOwnUpcomingEventsSource(
  { db }: FirebaseClients,
  userId: string,
  now: number
): ListSource<PetEvent> {
  return createListSource({
    key: ['events', 'own', userId, 'upcoming'],
    collection: collection(db, 'events'),
    filters: [where('hostId', '==', userId), where('startAt', '>', now - MAX_EVENT_DURATION_MS)],
    sortBy: ['startAt', 'asc'],
    schema: eventSchema,
  });
}

/** A host's public events that have ended, latest first. */
export function getPastHostEventsSource(
  { db }: FirebaseClients,
  hostId: string,
  now: number
): ListSource<PetEvent> {
  return createListSource({
    key: ['events', 'past', 'hostId', hostId],
    collection: collection(db, 'events'),
    filters: [where('hostId', '==', hostId), ...getLiveFilters(), where('endAt', '<=', now)],
    sortBy: ['endAt', 'desc'],
    schema: eventSchema,
    pageSize: PAST_PAGE_SIZE,
  });
}

export type EventGroupField = 'hostId' | 'placeId' | 'seriesId';

/** The public events of a host, a place or a series that have not ended, soonest first. */
export function getUpcomingEventsSource(
  { db }: FirebaseClients,
  { field, id }: { field: EventGroupField; id: string },
  now: number
): ListSource<PetEvent> {
  return createListSource({
    key: ['events', 'upcoming', field, id],
    collection: collection(db, 'events'),
    filters: [where(field, '==', id), ...getLiveFilters(), where('endAt', '>', now)],
    sortBy: ['endAt', 'asc'],
    schema: eventSchema,
  });
}
