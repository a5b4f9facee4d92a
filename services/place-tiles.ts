import { chunk } from 'es-toolkit';
import { collection, documentId, getDocsFromServer, limit, query, where } from 'firebase/firestore';

import { MAX_TILE_IDS_PER_QUERY } from '@/domain/geo/tiles';
import type { PlaceSummary } from '@/domain/places/schemas';
import { decodeTile, placeTileSchema } from '@/domain/places/tile';
import { logError } from '@/lib/log';

import type { FirebaseClients } from './firebase';
import { parseDocuments } from './parse';
import { awaitRequest } from './request';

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
  const tiles = snapshots.flatMap(({ docs }) => parseDocuments(docs, placeTileSchema));
  return new Map(
    tiles.map(tile => [tile.id, decodeTile(tile, error => logError('Skipped a place', error))])
  );
}
