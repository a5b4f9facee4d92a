// Each step finds its work with a query, so repeating it after a failure does what is left.
import { without } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import type { PetEvent } from '@/domain/events/schemas';

import { getBlockRef } from './collections';
import { removeRsvp } from '../attendance/apply-rsvp';
import {
  getAccessRef,
  getAllRsvps,
  getEvents,
  getPets,
  getPhotos,
  getRsvps,
} from '../core/collections';
import type { ServerContext } from '../core/context';
import { iteratePages } from '../core/paging';
import { getRateLimits } from '../core/rate-limit';
import { cancelEventById } from '../events/cancel-event';
import { erasePhoto } from '../photos/delete-photo';
import { applyReviewChange } from '../places/apply-review';
import { getPlaceSuggestions } from '../places/collections';

async function deleteResults(query: Query): Promise<void> {
  for await (const page of iteratePages(query.select())) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}

/** An event that was public or has RSVPs is part of other members' history, so it stays. */
async function eraseHostedEvent(context: ServerContext, event: PetEvent): Promise<void> {
  const { db } = context;
  const eventRef = getEvents(db).doc(event.id);
  await cancelEventById(context, event.id);

  const wasPublic = event.status === 'live' || event.wasLiveWhenCancelled;
  const hasRsvps = !(await getRsvps(db, event.id).limit(1).get()).empty;
  if (wasPublic || hasRsvps) await eventRef.update({ hostId: null });
  else await db.recursiveDelete(eventRef);
}

export async function eraseHostedEvents(context: ServerContext, userId: string): Promise<void> {
  for await (const page of iteratePages(getEvents(context.db).where('hostId', '==', userId))) {
    for (const event of page) await eraseHostedEvent(context, event.data());
  }
}

export async function eraseRsvps(context: ServerContext, userId: string): Promise<void> {
  for await (const page of iteratePages(getAllRsvps(context.db).where('userId', '==', userId))) {
    for (const rsvp of page) await removeRsvp(context, rsvp.data().eventId, userId);
  }
}

export async function eraseReviews({ db }: ServerContext, authorId: string): Promise<void> {
  const reviews = db.collectionGroup('reviews').where('authorId', '==', authorId);
  for await (const page of iteratePages(reviews)) {
    for (const review of page) {
      const change = { placeId: review.get('placeId'), authorId, update: () => null };
      await db.runTransaction(transaction => applyReviewChange(db, transaction, change));
    }
  }
}

export async function erasePhotos(context: ServerContext, userId: string): Promise<void> {
  for await (const page of iteratePages(getPhotos(context.db).where('ownerId', '==', userId))) {
    for (const photo of page) await erasePhoto(context, photo.data());
  }
}

/** The documents from which no count or copy derives. */
export async function eraseIndependentDocuments(
  { db }: ServerContext,
  userId: string
): Promise<void> {
  const queries: Query[] = [
    db.collectionGroup('comments').where('authorId', '==', userId),
    db.collectionGroup('notifications').where('actorId', '==', userId),
    getPets(db).where('ownerId', '==', userId),
    getPlaceSuggestions(db).where('authorId', '==', userId),
    getRateLimits(db).where('subject', '==', userId),
  ];
  await Promise.all(queries.map(deleteResults));
}

/** `hiddenUserIds` names both directions, so it leads to every block of or by the member. */
export async function eraseOthersBlocks({ db }: ServerContext, userId: string): Promise<void> {
  const hiddenUserIds = (await getAccessRef(db, userId).get()).data()?.hiddenUserIds ?? [];
  for (const otherId of hiddenUserIds) {
    await db.runTransaction(async transaction => {
      const accessRef = getAccessRef(db, otherId);
      const access = (await transaction.get(accessRef)).data();
      if (!access) return;
      transaction.update(accessRef, { hiddenUserIds: without(access.hiddenUserIds, userId) });
      transaction.delete(getBlockRef(db, otherId, userId));
    });
  }
}
