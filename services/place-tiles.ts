import { chunk } from 'es-toolkit';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  query,
  type QuerySnapshot,
  where,
} from 'firebase/firestore';

import { MAX_TILE_IDS_PER_QUERY } from '@/domain/geo/tiles';
import type { PlaceSummary } from '@/domain/places/schemas';
import { decodeTilesInTasks, type PlaceTile, placeTileSchema } from '@/domain/places/tile';
import { logError } from '@/lib/log';

import type { FirebaseClients } from './firebase';
import { parseDocument } from './parse';
import { awaitRequest } from './request';

/** Parses each tile only when it is decoded, which spreads this work over the same tasks. */
function* parseTiles(snapshots: QuerySnapshot[]): Generator<PlaceTile> {
  for (const snapshot of snapshots.flatMap(({ docs }) => docs)) {
    const tile = parseDocument(snapshot, placeTileSchema);
    if (tile) yield tile;
  }
}

/** Returns the places of each tile that has any. */
export async function fetchPlaceTiles(
  { db }: FirebaseClients,
  tileIds: string[]
): Promise<Map<string, PlaceSummary[]>> {
  const requests = chunk(tileIds, MAX_TILE_IDS_PER_QUERY).map(ids =>
    getDocsFromServer(
      query(collection(db, 'placeTiles'), where(documentId(), 'in', ids), limit(ids.length))
    )
  );
  const snapshots = await awaitRequest(Promise.all(requests), `${tileIds.length} place tiles`);
  return decodeTilesInTasks(parseTiles(snapshots), error => logError('Skipped a place', error));
}
