import type { UseQueryResult } from '@tanstack/react-query';

import type { Review } from '@/domain/reviews/schemas';
import { getOwnReviewsSource, getPlaceReviewsSource, getReviewSource } from '@/services/reviews';

import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { type List, useList } from '../core/use-list';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useUserId } from '../session/session-store';

/** The member's review of the place, in any status. It stays pending for a guest. */
export function useOwnReview(placeId: string): UseQueryResult<Review | null> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useDocument(userId ? getReviewSource(firebase, placeId, userId) : null, { isLive: true });
}

/** The member's own review, even when reports have hidden it, and then the others, newest first. */
export function usePlaceReviews(placeId: string): List<Review> {
  const list = useList(getPlaceReviewsSource(useFirebase(), placeId), { isLive: true });
  const reviews = useUnblockedItems(list.items, 'authorId');
  const ownReview = useOwnReview(placeId).data;
  if (ownReview?.status !== 'visible') return { ...list, items: reviews };
  const otherReviews = reviews.filter(review => review.authorId !== ownReview.authorId);
  return { ...list, items: [ownReview, ...otherReviews] };
}

export function useOwnReviews(): List<Review> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useList(userId ? getOwnReviewsSource(firebase, userId) : null);
}
