import { clamp, minBy, uniq } from 'es-toolkit';

import type { City } from '../cities/catalog';
import { type Coordinates, getDistanceM } from '../geo/coordinates';
import { getSearchRadiiM } from '../places/search';
import type { GuideIntent } from './intent';
import type { GuideSearch } from './schemas';

export type SearchLocation = Pick<GuideSearch, 'center' | 'locationName'>;

const MIN_RADIUS_M = 100;
const NEARBY_CITY_RADIUS_M = 100_000;

/** The nearest of `cities` within 100 km of `center`. */
export function findNearbyCity(cities: City[], center: Coordinates): City | undefined {
  const nearbyCities = cities.filter(city => getDistanceM(center, city) <= NEARBY_CITY_RADIUS_M);
  return minBy(nearbyCities, city => getDistanceM(center, city));
}

/** The next of the standard radii, or null when `radiusM` is already the widest. */
export function getWiderRadiusM(radiusM: number, usesMiles: boolean): number | null {
  return getSearchRadiiM(usesMiles).find(candidate => candidate > radiusM * 1.05) ?? null;
}

function createSearch(
  intent: GuideIntent,
  location: SearchLocation,
  radiusM: number
): GuideSearch | null {
  const asksOnlyWhen = intent.isRefinement && intent.timeWindow !== undefined && !intent.isOpen;
  const asksOnlyWhere =
    intent.isRefinement &&
    (intent.isOpen || intent.features.length > 0 || intent.locationName !== undefined);
  const target = intent.target ?? (asksOnlyWhen ? 'event' : asksOnlyWhere ? 'place' : null);
  if (!target) return null;
  return {
    ...location,
    target,
    radiusM,
    category: intent.category ?? null,
    eventType: intent.eventType ?? null,
    timeWindow: null,
    features: [],
    isOpen: false,
    isBestRated: false,
    isUrgent: intent.isUrgent,
  };
}

interface PlanInput {
  intent: GuideIntent;
  previousSearch: GuideSearch | null;
  /** The app's search centre. */
  ownLocation: SearchLocation;
  /** Where `intent.locationName` is. */
  namedLocation: SearchLocation | null;
  usesMiles: boolean;
}

/** Null means that the question was not understood. */
export function planSearch({
  intent,
  previousSearch,
  ownLocation,
  namedLocation,
  usesMiles,
}: PlanInput): GuideSearch | null {
  const [defaultRadiusM, , maxRadiusM] = getSearchRadiiM(usesMiles);
  const base =
    intent.isRefinement && previousSearch
      ? previousSearch
      : createSearch(intent, ownLocation, defaultRadiusM);
  if (!base) return null;

  const widerRadiusM = intent.isWider ? getWiderRadiusM(base.radiusM, usesMiles) : null;
  const search = {
    ...base,
    ...(namedLocation ?? (intent.isNearMe ? ownLocation : {})),
    radiusM: clamp(intent.radiusM ?? widerRadiusM ?? base.radiusM, MIN_RADIUS_M, maxRadiusM),
    timeWindow: intent.isAnyTime ? null : (intent.timeWindow ?? base.timeWindow),
  };
  if (search.target === 'event') return search;
  // An urgent search lists every vet, so no filter can hide the nearest help.
  if (search.isUrgent) return { ...search, timeWindow: null };

  const isOpen =
    !intent.isAnyTime &&
    (base.isOpen ||
      intent.isOpen ||
      intent.timeWindow === 'now' ||
      (intent.isRefinement && intent.timeWindow !== undefined));
  return {
    ...search,
    isOpen,
    timeWindow: isOpen ? (search.timeWindow ?? 'now') : null,
    features: uniq([...base.features, ...intent.features]),
    isBestRated: base.isBestRated || intent.isBestRated,
  };
}
