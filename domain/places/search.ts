import { createOpenChecker } from './opening-hours';
import type { PlaceCategory, PlaceFeature, PlaceSummary } from './schemas';
import { normalizeSearchText } from '../core/text';
import { type Coordinates, getDistanceM, METERS_PER_MILE } from '../geo/coordinates';

export const PLACE_PAGE_SIZE = 20;

export interface PlaceFilters {
  category?: PlaceCategory | null;
  /** Keeps the places known to be open, so it excludes those without hours. */
  isOpenNow?: boolean;
  /** A place must have all of them. */
  features?: readonly PlaceFeature[];
  /** Each word must occur in the place's name, in any order. */
  name?: string;
}

interface PlaceSearch extends PlaceFilters {
  center: Coordinates;
  radiusM: number;
}

interface PlaceMatch {
  place: PlaceSummary;
  distanceM: number;
  searchName: string;
}

/** The radii that the Places tab offers, ascending, as round numbers in the device's unit. */
export function getSearchRadiiM(usesMiles: boolean): [number, number, number] {
  return usesMiles
    ? [3 * METERS_PER_MILE, 10 * METERS_PER_MILE, 25 * METERS_PER_MILE]
    : [5000, 15_000, 40_000];
}

function toSearchWords(name: string): string[] {
  // Normalization drops "&", so "and" must be optional for "fluff and fold" to match.
  const words = normalizeSearchText(name).split(' ').filter(Boolean);
  return words.filter((word, index) => index === 0 || !['an', 'and'].includes(word));
}

/** Normalizing thousands of names takes longer than a frame, so each is done once. */
const searchNames = new WeakMap<PlaceSummary, string>();

function getSearchName(place: PlaceSummary): string {
  let searchName = searchNames.get(place);
  if (searchName === undefined) {
    searchName = normalizeSearchText(place.name).replaceAll(' ', '');
    searchNames.set(place, searchName);
  }
  return searchName;
}

/** Returns the places within `radiusM` of `center`, nearest first. */
export function findNearbyPlaces(
  places: PlaceSummary[],
  center: Coordinates,
  radiusM: number
): PlaceMatch[] {
  return places
    .map(place => ({
      place,
      distanceM: getDistanceM(center, place),
      searchName: getSearchName(place),
    }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

/** Keeps the order, so a change of filters needs no new sort. */
export function filterMatches(
  matches: PlaceMatch[],
  { category, isOpenNow, features = [], name = '' }: PlaceFilters,
  now: number
): PlaceMatch[] {
  const words = toSearchWords(name);
  const isOpen = createOpenChecker(now);
  return matches.filter(
    ({ place, searchName }) =>
      (!category || place.category === category) &&
      features.every(feature => place.knownFor.includes(feature)) &&
      (!isOpenNow || isOpen(place)) &&
      words.every(word => searchName.includes(word))
  );
}

export function searchPlaces(
  places: PlaceSummary[],
  search: PlaceSearch,
  now: number
): PlaceMatch[] {
  return filterMatches(findNearbyPlaces(places, search.center, search.radiusM), search, now);
}
