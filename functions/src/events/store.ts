import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import type { PetEvent } from '@/domain/events/schemas';

import { getEvents } from '../core/collections';
import type { ServerContext } from '../core/context';

export async function readEvent(
  db: Firestore,
  transaction: Transaction,
  eventId: string
): Promise<PetEvent> {
  const event = (await transaction.get(getEvents(db).doc(eventId))).data();
  if (!event) throw new AppError('not_found', `Event ${eventId} does not exist`);
  return event;
}

/** The occurrences that share the value of `field` with `event`, soonest first. */
export async function readRelatedEvents(
  db: Firestore,
  transaction: Transaction,
  event: PetEvent,
  field: 'seriesId' | 'reviewGroupId'
): Promise<PetEvent[]> {
  if (event[field] === null) return [event];
  const { docs } = await transaction.get(getEvents(db).where(field, '==', event[field]));
  return docs.map(doc => doc.data()).sort((first, second) => first.startAt - second.startAt);
}

export function assertHost(event: PetEvent, userId: string): void {
  if (event.hostId !== userId) {
    throw new AppError('not_owner', `User ${userId} is not the host of event ${event.id}`);
  }
}

/** Writes the events that `change` returns in its transaction. */
export function changeEvents<Events extends PetEvent[]>(
  { db }: ServerContext,
  change: (transaction: Transaction) => Promise<Events>
): Promise<Events> {
  return db.runTransaction(async transaction => {
    const events = await change(transaction);
    for (const event of events) transaction.set(getEvents(db).doc(event.id), event);
    return events;
  });
}
