import { getDisplayedRating } from '@/domain/places/rating';
import { isPlaceFeature, type PlaceSummary } from '@/domain/places/schemas';
import { t } from '@/locales/translate';

/** "4.8 (26)" or "4.2 (external)"; null without a rating. */
export function formatRating(place: PlaceSummary): string | null {
  const rating = getDisplayedRating(place);
  if (!rating) return null;
  const params = { average: rating.average.toFixed(1), count: rating.reviewCount };
  return t(rating.isExternal ? 'rating.external' : 'rating.withCount', params);
}

export function formatKnownFor(value: string): string {
  return isPlaceFeature(value) ? t(`features.${value}`) : value;
}
