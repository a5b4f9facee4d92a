import { sortBy } from 'es-toolkit';

import { containsPhrase } from './name-phrase';
import type { GuideSearch } from './schemas';
import { isOpenDuring } from './time-window';
import { getOpenStatus } from '../places/opening-hours';
import { getDisplayedRating } from '../places/rating';
import type { PlaceSummary } from '../places/schemas';
import { searchPlaces } from '../places/search';

/** Open, or an emergency vet that is not known to be closed. */
export function canHelpNow(place: PlaceSummary, now: number): boolean {
  const { state } = getOpenStatus(place, now);
  return state === 'open' || (state === 'unknown' && place.knownFor.includes('emergency_care'));
}

function getUrgentRank(place: PlaceSummary, now: number): number {
  if (canHelpNow(place, now)) return 0;
  if (place.knownFor.includes('emergency_care')) return 1;
  return getOpenStatus(place, now).state === 'unknown' ? 2 : 3;
}

/** Every place that meets `search`, in the order in which the reply lists them. */
export function rankPlaces(
  places: PlaceSummary[],
  search: GuideSearch,
  now: number
): PlaceSummary[] {
  const { placeName, timeWindow } = search;
  const nearestFirst = searchPlaces(places, search, now)
    .map(match => match.place)
    .filter(place => !placeName || containsPhrase(place.name, placeName))
    .filter(place => timeWindow === null || isOpenDuring(place, timeWindow, now));

  if (search.isUrgent) return sortBy(nearestFirst, [place => getUrgentRank(place, now)]);
  return search.isBestRated
    ? sortBy(nearestFirst, [place => -(getDisplayedRating(place)?.average ?? 0)])
    : nearestFirst;
}
