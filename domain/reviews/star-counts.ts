import type { Review } from './schemas';

type CountedFields = Pick<Review, 'stars' | 'status' | 'isHidden'>;

function countReview(review: CountedFields | null, stars: number): number {
  return review?.status === 'visible' && !review.isHidden && review.stars === stars ? 1 : 0;
}

/** A place's `starCounts` after one review changes from `before` to `after`; null is no review. */
export function updateStarCounts(
  starCounts: number[],
  before: CountedFields | null,
  after: CountedFields | null
): number[] {
  return starCounts.map((count, index) =>
    Math.max(0, count - countReview(before, index + 1) + countReview(after, index + 1))
  );
}
