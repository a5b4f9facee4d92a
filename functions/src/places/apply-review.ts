import { isEqual } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Place } from '@/domain/places/schemas';
import type { Review } from '@/domain/reviews/schemas';
import { updateStarCounts } from '@/domain/reviews/star-counts';

import { type PlaceChange, preparePlaceWrites } from './write-places';
import { getPlaces, getReviews } from '../core/collections';

interface ReviewChange {
  placeId: string;
  authorId: string;
  /** Maps the stored review to the new one. Null is no document, so returning it deletes. */
  update: (review: Review | null, place: Place | null) => Review | null;
}

/** Makes the reads of `applyReviewChange`, and returns the function that makes its writes. */
export async function prepareReviewChange(
  db: Firestore,
  transaction: Transaction,
  { placeId, authorId, update }: ReviewChange
): Promise<() => void> {
  const reviewRef = getReviews(db, placeId).doc(authorId);
  const place = (await transaction.get(getPlaces(db).doc(placeId))).data() ?? null;
  const before = (await transaction.get(reviewRef)).data() ?? null;
  const after = update(before, place);

  const placeChanges: PlaceChange[] = [];
  if (place) {
    const starCounts = updateStarCounts(place.starCounts, before, after);
    if (!isEqual(starCounts, place.starCounts)) {
      placeChanges.push({ before: place, after: { ...place, starCounts } });
    }
  }
  const writePlace = await preparePlaceWrites(db, transaction, placeChanges);

  return function writeReviewChange() {
    writePlace();
    if (after) transaction.set(reviewRef, after);
    else transaction.delete(reviewRef);
  };
}

/**
 * Every write to a review goes through this file, which keeps the place's `starCounts` and tile
 * entry in step. It reads and then writes, so call it after the transaction's other reads.
 */
export async function applyReviewChange(
  db: Firestore,
  transaction: Transaction,
  change: ReviewChange
): Promise<void> {
  const writeReviewChange = await prepareReviewChange(db, transaction, change);
  writeReviewChange();
}
