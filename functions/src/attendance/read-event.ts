import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import type { PetEvent } from '@/domain/events/schemas';

import type { CallContext } from '../core/callable';
import { getEvents } from '../core/collections';

/** A block gives the same error as a missing event, so the caller does not learn of it. */
export async function readEventForCaller(
  { db, caller }: CallContext,
  transaction: Transaction,
  eventId: string
): Promise<PetEvent> {
  const event = (await transaction.get(getEvents(db).doc(eventId))).data();
  if (!event || caller.hiddenUserIds.some(userId => userId === event.hostId)) {
    throw new AppError('event_unavailable', `Event ${eventId} is unavailable to ${caller.userId}`);
  }
  return event;
}
