import type { Review } from '@/domain/reviews/schemas';
import type { ServerContext } from '@/functions/src/core/context';
import { applyReviewChange } from '@/functions/src/places/apply-review';

type ReviewOverrides = Partial<Review> & Pick<Review, 'placeId' | 'authorId'>;

export function buildReview(overrides: ReviewOverrides): Review {
  const createdAt = overrides.createdAt ?? Date.now();
  return {
    stars: 5,
    text: 'Friendly staff and a water bowl.',
    status: 'visible',
    isHidden: false,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Writes the review together with its place's `starCounts`. */
export async function insertReview(
  { db }: ServerContext,
  overrides: ReviewOverrides
): Promise<Review> {
  const review = buildReview(overrides);
  await db.runTransaction(transaction =>
    applyReviewChange(db, transaction, { ...review, update: () => review })
  );
  return review;
}
