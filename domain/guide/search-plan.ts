import { clamp, compact, minBy, union, uniq } from 'es-toolkit';

import type { GuideIntent } from './intent';
import type { GuideSearch } from './schemas';
import type { City } from '../cities/catalog';
import { type Coordinates, getDistanceM } from '../geo/coordinates';
import { getSearchRadiiM } from '../places/search';

export type SearchLocation = Pick<GuideSearch, 'center' | 'locationName'>;

const MIN_RADIUS_M = 100;
const NEARBY_CITY_RADIUS_M = 100_000;
/** 3 miles is not usefully wider than a stated 4.7 km. */
const MIN_WIDENING_FACTOR = 1.05;

/** The nearest of `cities` within 100 km of `center`. */
export function findNearbyCity(cities: City[], center: Coordinates): City | undefined {
  const nearbyCities = cities.filter(city => getDistanceM(center, city) <= NEARBY_CITY_RADIUS_M);
  return minBy(nearbyCities, city => getDistanceM(center, city));
}

/** The next of the standard radii, or null when `radiusM` is already the widest. */
export function getWiderRadiusM(radiusM: number, usesMiles: boolean): number | null {
  return (
    getSearchRadiiM(usesMiles).find(candidate => candidate > radiusM * MIN_WIDENING_FACTOR) ?? null
  );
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

/** A question without a subject: "Sunday?" asks for events, and "open now" for places. */
function inferTarget(intent: GuideIntent): GuideSearch['target'] | null {
  if (intent.target) return intent.target;
  if (!intent.isRefinement) return null;
  if (intent.isOpen || intent.features.length > 0) return 'place';
  if (intent.timeWindow) return 'event';
  return intent.locationName ? 'place' : null;
}

/** "Fenced" narrows a search for parks, but after a search for vets it starts one for parks. */
function isRefinementOf(intent: GuideIntent, search: GuideSearch): boolean {
  if (!intent.isRefinement) return false;
  if (!intent.target) return true;
  return intent.target === search.target && (intent.category ?? null) === search.category;
}

/** The search that the question's constraints are applied to. */
function getBaseSearch({
  intent,
  previousSearch,
  ownLocation,
  usesMiles,
}: PlanInput): GuideSearch | null {
  if (previousSearch && isRefinementOf(intent, previousSearch)) return previousSearch;
  const target = inferTarget(intent);
  if (!target) return null;

  const [defaultRadiusM] = getSearchRadiiM(usesMiles);
  const search: GuideSearch = {
    ...ownLocation,
    target,
    radiusM: defaultRadiusM,
    category: intent.category ?? null,
    eventType: intent.eventType ?? null,
    timeWindow: null,
    features: [],
    isOpen: false,
    isBestRated: false,
    isUrgent: intent.isUrgent,
  };
  if (!previousSearch || !intent.isFollowUp || intent.isUrgent) return search;

  // "What about groomers?" changes the subject and keeps the area.
  const { center, locationName, radiusM, timeWindow } = previousSearch;
  const keepsTime = target === 'event' && previousSearch.target === 'event';
  return { ...search, center, locationName, radiusM, timeWindow: keepsTime ? timeWindow : null };
}

function applyArea(
  search: GuideSearch,
  { intent, ownLocation, namedLocation, usesMiles }: PlanInput
): GuideSearch {
  const [, , maxRadiusM] = getSearchRadiiM(usesMiles);
  const widerRadiusM = intent.isWider ? getWiderRadiusM(search.radiusM, usesMiles) : null;
  const radiusM = clamp(intent.radiusM ?? widerRadiusM ?? search.radiusM, MIN_RADIUS_M, maxRadiusM);
  const location = namedLocation ?? (intent.isNearMe ? ownLocation : null);
  return { ...search, ...location, radiusM };
}

/** Many places list no hours, so "groomer tomorrow" does not filter by them; a follow-up does. */
function shouldFilterByHours(search: GuideSearch, intent: GuideIntent): boolean {
  if (intent.isAnyTime) return false;
  if (search.isOpen || intent.isOpen || intent.timeWindow === 'now') return true;
  return intent.isRefinement && intent.timeWindow !== undefined;
}

function applyFilters(search: GuideSearch, intent: GuideIntent): GuideSearch {
  // An urgent search lists every vet, so that no filter can hide the nearest help.
  if (search.isUrgent) return search;
  const timeWindow = intent.isAnyTime ? null : (intent.timeWindow ?? search.timeWindow);
  if (search.target === 'event') return { ...search, timeWindow };

  const isOpen = shouldFilterByHours(search, intent);
  return {
    ...search,
    isOpen,
    timeWindow: isOpen ? (timeWindow ?? 'now') : null,
    features: uniq([...search.features, ...intent.features]),
    isBestRated: search.isBestRated || intent.isBestRated,
  };
}

/** Narrower forms of `search`, best first. The first that has results replaces it. */
export function listPreferredSearches(search: GuideSearch, intent: GuideIntent): GuideSearch[] {
  const { placeName, prefersOffLead } = intent;
  // A named place is listed even when it is closed, because its card answers "is it open?"
  const unfilteredSearch = {
    ...search,
    category: null,
    features: [],
    timeWindow: null,
    isOpen: false,
  };
  return compact([
    placeName && { ...unfilteredSearch, placeName },
    prefersOffLead && { ...search, features: union(search.features, ['off_lead'] as const) },
  ]);
}

/** Null means that the question was not understood. */
export function planSearch(input: PlanInput): GuideSearch | null {
  const baseSearch = getBaseSearch(input);
  return baseSearch && applyFilters(applyArea(baseSearch, input), input.intent);
}
