import { collection, where } from 'firebase/firestore';
import type { z } from 'zod';

import {
  type EventRejection,
  eventRejectionSchema,
  eventSchema,
  type EventStatus,
  type PetEvent,
} from '@/domain/events/schemas';
import {
  approveEventContract,
  cancelEventContract,
  createEventContract,
  rejectEventContract,
  removeEventContract,
  updateEventContract,
} from '@/domain/hosting/contracts';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

/** Larger than other pages, since the occurrences of a series collapse into one entry. */
const QUEUE_PAGE_SIZE = 25;

export async function createEvent(
  firebase: FirebaseClients,
  input: z.input<typeof createEventContract.input>
): Promise<void> {
  await callFunction(firebase, createEventContract, input);
}

/** Resolves with the event's new status. */
export async function updateEvent(
  firebase: FirebaseClients,
  input: z.input<typeof updateEventContract.input>
): Promise<EventStatus> {
  return (await callFunction(firebase, updateEventContract, input)).status;
}

/** Resolves with the number of cancelled occurrences. */
export async function cancelEvent(
  firebase: FirebaseClients,
  input: z.input<typeof cancelEventContract.input>
): Promise<number> {
  return (await callFunction(firebase, cancelEventContract, input)).cancelledCount;
}

export async function approveEvent(
  firebase: FirebaseClients,
  input: z.input<typeof approveEventContract.input>
): Promise<void> {
  await callFunction(firebase, approveEventContract, input);
}

export async function rejectEvent(
  firebase: FirebaseClients,
  input: z.input<typeof rejectEventContract.input>
): Promise<void> {
  await callFunction(firebase, rejectEventContract, input);
}

export async function removeEvent(firebase: FirebaseClients, eventId: string): Promise<void> {
  await callFunction(firebase, removeEventContract, { eventId });
}

/** For the host and moderators. */
export function getRejectionSource(
  firebase: FirebaseClients,
  hostId: string,
  eventId: string
): DocumentSource<EventRejection> {
  const pathSegments = ['users', hostId, 'eventRejections', eventId];
  return createDocumentSource(firebase, pathSegments, eventRejectionSchema);
}

/** For moderators. */
export function getEventQueueSource({ db }: FirebaseClients): ListSource<PetEvent> {
  return createListSource({
    key: ['events', 'queue'],
    collection: collection(db, 'events'),
    filters: [where('isAwaitingReview', '==', true)],
    sortBy: ['startAt', 'asc'],
    schema: eventSchema,
    pageSize: QUEUE_PAGE_SIZE,
  });
}

/** For moderators. */
export function getHostRecordSource(
  { db }: FirebaseClients,
  hostId: string,
  statuses: EventStatus[]
): ListSource<PetEvent> {
  return createListSource({
    key: ['events', 'hostRecord', hostId, ...statuses],
    collection: collection(db, 'events'),
    filters: [where('hostId', '==', hostId), where('status', 'in', statuses)],
    sortBy: ['startAt', 'desc'],
    schema: eventSchema,
  });
}
