import { chunk } from 'es-toolkit';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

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
  return snapshots.flatMap(({ docs }) => docs.flatMap(doc => decodeTile(doc.data(), logError)));
}

/** An urgent search widens until it finds a vet that can help now. */
export async function findPlaces(
  context: ServerContext,
  search: GuideSearch,
  usesMiles: boolean
): Promise<SearchResult> {
  const { db, now } = context;
  const places = rankPlaces(await readPlacesAround(db, search.center, search.radiusM), search, now);
  const [first] = places;
  const isFirstOpen =
    first !== undefined &&
    (search.isUrgent ? canHelpNow(first, now) : getOpenStatus(first, now).state === 'open');

  const widerRadiusM = getWiderRadiusM(search.radiusM, usesMiles);
  if (search.isUrgent && !isFirstOpen && widerRadiusM) {
    return findPlaces(context, { ...search, radiusM: widerRadiusM }, usesMiles);
  }
  return {
    search,
    ids: places.map(place => place.id),
    outcome: { matchCount: places.length, isExhaustive: true, isFirstOpen },
  };
}
