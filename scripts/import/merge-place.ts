import { difference, isSubset, pick, union } from 'es-toolkit';

import { normalizeSearchText } from '@/domain/core/text';
import { getDistanceM } from '@/domain/geo/coordinates';
import { getTimeZoneAt } from '@/domain/geo/time-zone';
import type { Place, PlaceDetails } from '@/domain/places/schemas';

import { DEFAULT_DOG_PARK_NAME, type ImportedRow } from './convert-row';
import { isOsmId } from './osm-id';
import type { RowProblem } from './source-row';

const MAX_RENAMED_PLACE_DISTANCE_M = 100;

/** Fields that describe one fact, so that an edit of either protects both. */
const FIELD_PAIRS: (keyof PlaceDetails)[][] = [
  ['lat', 'lng'],
  ['hours', 'hoursNote'],
];

/** Two files can both number their rows from 1; the second must not overwrite the first. */
export function findIdConflict(existing: Place, incoming: Place): RowProblem | null {
  const isSamePlace =
    isOsmId(incoming.externalId) ||
    existing.editedFields.includes('name') ||
    normalizeSearchText(existing.name) === normalizeSearchText(incoming.name) ||
    getDistanceM(existing, incoming) <= MAX_RENAMED_PLACE_DISTANCE_M;
  if (isSamePlace) return null;
  return {
    reason: 'id_conflict',
    message: `Id "${incoming.externalId}" belongs to "${existing.name}" at another position; if that is from another file, pass --source NAME`,
  };
}

function getProtectedFields({ editedFields }: Place): (keyof PlaceDetails)[] {
  const editedPairs = FIELD_PAIRS.filter(pair => pair.some(field => editedFields.includes(field)));
  return [...editedFields, ...editedPairs.flat()];
}

function selectAddress(existing: string, incoming: string): string {
  const getWords = (address: string): string[] => normalizeSearchText(address).split(' ');
  return incoming === '' || isSubset(getWords(existing), getWords(incoming)) ? existing : incoming;
}

/** Applies what the row states. What it omits, and what a moderator edited, stays. */
export function mergePlace(existing: Place, { place, absentFeatures }: ImportedRow): Place {
  const hasHours = place.hours.length > 0 || place.hoursNote !== '';
  const updated: Place = {
    ...existing,
    ...pick(place, ['category', 'lat', 'lng']),
    ...pick(hasHours ? place : existing, ['hours', 'hoursNote']),
    name: place.name === DEFAULT_DOG_PARK_NAME ? existing.name : place.name,
    address: selectAddress(existing.address, place.address),
    knownFor: difference(union(existing.knownFor, place.knownFor), absentFeatures),
    phone: place.phone || existing.phone,
    website: place.website || existing.website,
    externalRating: place.externalRating ?? existing.externalRating,
    attribution: place.attribution || existing.attribution,
  };
  const merged = { ...updated, ...pick(existing, getProtectedFields(existing)) };
  return { ...merged, timeZone: getTimeZoneAt(merged) };
}
