import { collection, collectionGroup, where } from 'firebase/firestore';

import { deleteReviewContract, saveReviewContract } from '@/domain/reviews/contracts';
import { type Review, type ReviewDraft, reviewSchema } from '@/domain/reviews/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

export function getReviewSource(
  firebase: FirebaseClients,
  placeId: string,
  authorId: string
): DocumentSource<Review> {
  return createDocumentSource(firebase, ['places', placeId, 'reviews', authorId], reviewSchema);
}

const PLACE_REVIEW_PAGE_SIZE = 10;

export function getPlaceReviewsSource(
  { db }: FirebaseClients,
  placeId: string
): ListSource<Review> {
  return createListSource({
    key: ['reviews', 'place', placeId],
    collection: collection(db, 'places', placeId, 'reviews'),
    filters: [where('status', '==', 'visible'), where('isHidden', '==', false)],
    sortBy: ['createdAt', 'desc'],
    schema: reviewSchema,
    pageSize: PLACE_REVIEW_PAGE_SIZE,
  });
}

/** Includes the reviews that reports have hidden. */
export function getOwnReviewsSource({ db }: FirebaseClients, userId: string): ListSource<Review> {
  return createListSource({
    key: ['reviews', 'author', userId],
    collection: collectionGroup(db, 'reviews'),
    filters: [where('authorId', '==', userId), where('status', '==', 'visible')],
    sortBy: ['createdAt', 'desc'],
    schema: reviewSchema,
  });
}

export async function saveReview(
  firebase: FirebaseClients,
  placeId: string,
  draft: ReviewDraft
): Promise<void> {
  await callFunction(firebase, saveReviewContract, { ...draft, placeId });
}

export async function deleteReview(firebase: FirebaseClients, placeId: string): Promise<void> {
  await callFunction(firebase, deleteReviewContract, { placeId });
}
