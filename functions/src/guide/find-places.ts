import { chunk } from 'es-toolkit';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getBoundsAround } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getTileIds, MAX_TILE_IDS_PER_QUERY } from '@/domain/geo/tiles';
import { canHelpNow, rankPlaces } from '@/domain/guide/rank-places';
import type { GuideSearch } from '@/domain/guide/schemas';
import { getWiderRadiusM } from '@/domain/guide/search-plan';
import { getOpenStatus } from '@/domain/places/opening-hours';
import type { PlaceSummary } from '@/domain/places/schemas';
import { decodeTile } from '@/domain/places/tile';

import type { SearchResult } from './search-result';
import { getPlaceTiles } from '../core/collections';
import type { ServerContext } from '../core/context';

export async function readPlacesAround(
  db: Firestore,
  center: Coordinates,
  radiusM: number
): Promise<PlaceSummary[]> {
  const requests = chunk(getTileIds(getBoundsAround(center, radiusM)), MAX_TILE_IDS_PER_QUERY).map(
    tileIds => getPlaceTiles(db).where(FieldPath.documentId(), 'in', tileIds).get()
  );
  const snapshots = await Promise.all(requests);
  return snapshots.flatMap(({ docs }) => docs.flatMap(doc => decodeTile(doc.data(), logger.error)));
}

function countUnknownHours(places: PlaceSummary[], search: GuideSearch, now: number): number {
  if (search.timeWindow === null) return 0;
  const anyTimePlaces = rankPlaces(places, { ...search, timeWindow: null }, now);
  return anyTimePlaces.filter(place => place.hours.length === 0).length;
}

/**
 * Runs the first of `preferredSearches` that has results, else `plannedSearch`. An urgent search,
 * or one for a vet that is open now, widens until it finds a vet that can help.
 */
export async function findPlaces(
  context: ServerContext,
  plannedSearch: GuideSearch,
  usesMiles: boolean,
  preferredSearches: GuideSearch[] = []
): Promise<SearchResult> {
  const { db, now } = context;
  const nearbyPlaces = await readPlacesAround(db, plannedSearch.center, plannedSearch.radiusM);
  const search =
    preferredSearches.find(candidate => rankPlaces(nearbyPlaces, candidate, now).length > 0) ??
    plannedSearch;
  const places = rankPlaces(nearbyPlaces, search, now);
  const [first] = places;
  const isFirstOpen =
    first !== undefined &&
    (search.isUrgent ? canHelpNow(first, now) : getOpenStatus(first, now).state === 'open');

  const needsOpenVet =
    search.isUrgent || (search.category === 'vet' && search.timeWindow === 'now');
  const widerRadiusM = getWiderRadiusM(search.radiusM, usesMiles);
  if (needsOpenVet && !isFirstOpen && widerRadiusM) {
    return findPlaces(context, { ...search, radiusM: widerRadiusM }, usesMiles);
  }
  return {
    search,
    ids: places.map(place => place.id),
    outcome: {
      matchCount: places.length,
      isExhaustive: true,
      isFirstOpen,
      unknownHoursCount: countUnknownHours(nearbyPlaces, search, now),
    },
  };
}
