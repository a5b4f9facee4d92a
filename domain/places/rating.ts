import { sum } from 'es-toolkit';

import type { PlaceSummary } from './schemas';

/** With fewer reviews than this, an external rating takes precedence. */
const MIN_REVIEW_COUNT = 3;

interface DisplayedRating {
  average: number;
  reviewCount: number;
  isExternal: boolean;
}

export function getDisplayedRating({
  starCounts,
  externalRating,
}: Pick<PlaceSummary, 'starCounts' | 'externalRating'>): DisplayedRating | null {
  const reviewCount = sum(starCounts);
  if (reviewCount < MIN_REVIEW_COUNT && externalRating !== null) {
    return { average: externalRating, reviewCount, isExternal: true };
  }
  if (reviewCount === 0) return null;
  const starTotal = sum(starCounts.map((count, index) => count * (index + 1)));
  return { average: starTotal / reviewCount, reviewCount, isExternal: false };
}
