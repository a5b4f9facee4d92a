import { createOpenChecker } from './opening-hours';
import type { PlaceCategory, PlaceFeature, PlaceSummary } from './schemas';
import { normalizeSearchText } from '../core/text';
import { type Coordinates, getDistanceM, METERS_PER_MILE } from '../geo/coordinates';

export interface PlaceFilters {
  category?: PlaceCategory | null;
  /** Keeps the places known to be open, so it excludes those without hours. */
  isOpenNow?: boolean;
  /** A place must have all of them. */
  features?: readonly PlaceFeature[];
  /** Each word must occur in the place's name, in any order. */
  name?: string;
}

export interface PlaceSearch extends PlaceFilters {
  center: Coordinates;
  radiusM: number;
}

export interface PlaceMatch {
  place: PlaceSummary;
  distanceM: number;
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

function matchesWords(placeName: string, words: string[]): boolean {
  if (words.length === 0) return true;
  const normalizedName = normalizeSearchText(placeName).replaceAll(' ', '');
  return words.every(word => normalizedName.includes(word));
}

/** Returns the places within `radiusM` of `center` that pass every filter, nearest first. */
export function searchPlaces(
  places: PlaceSummary[],
  { center, radiusM, category, isOpenNow, features = [], name = '' }: PlaceSearch,
  now: number
): PlaceMatch[] {
  const words = toSearchWords(name);
  const isOpen = createOpenChecker(now);
  return places
    .filter(place => !category || place.category === category)
    .filter(place => features.every(feature => place.knownFor.includes(feature)))
    .map(place => ({ place, distanceM: getDistanceM(center, place) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .filter(({ place }) => !isOpenNow || isOpen(place))
    .filter(({ place }) => matchesWords(place.name, words))
    .sort((a, b) => a.distanceM - b.distanceM);
}
