import { noop } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { getTileId } from '@/domain/geo/tiles';
import type { Place } from '@/domain/places/schemas';
import { encodeTileEntry, MAX_TILE_BYTES, type PlaceTile } from '@/domain/places/tile';

import { getPlaces, getPlaceTiles } from '../core/collections';

export interface PlaceChange {
  /** The stored place, read in the same transaction; null for a new place. */
  before: Place | null;
  after: Place;
}

function countTileBytes({ entries }: PlaceTile): number {
  // Firestore stores each map key and string with one extra byte.
  return Object.entries(entries).reduce(
    (total, [placeId, entry]) => total + Buffer.byteLength(placeId + entry) + 2,
    0
  );
}

/**
 * Reads the affected tiles and returns the function that writes them and the places, for a
 * transaction that has further reads to make first.
 */
export async function preparePlaceWrites(
  db: Firestore,
  transaction: Transaction,
  changes: PlaceChange[]
): Promise<() => void> {
  if (changes.length === 0) return noop;
  const tileIds = new Set(
    changes.flatMap(({ before, after }) => [getTileId(before ?? after), getTileId(after)])
  );
  const snapshots = await transaction.getAll(...[...tileIds].map(id => getPlaceTiles(db).doc(id)));

  return function writeDocuments() {
    for (const snapshot of snapshots) {
      const tile = snapshot.data() ?? { id: snapshot.id, entries: {} };
      for (const { after } of changes) {
        const isInTile = !after.isRemoved && getTileId(after) === tile.id;
        if (isInTile) tile.entries[after.id] = encodeTileEntry(after);
        else delete tile.entries[after.id];
      }
      const byteCount = countTileBytes(tile);
      if (byteCount > MAX_TILE_BYTES) {
        throw new AppError(
          'tile_full',
          `Tile ${tile.id} would have ${byteCount} bytes, above the limit of ${MAX_TILE_BYTES}`
        );
      }
      if (byteCount === 0) transaction.delete(snapshot.ref);
      else transaction.set(snapshot.ref, tile);
    }
    for (const { after } of changes) transaction.set(getPlaces(db).doc(after.id), after);
  };
}

/**
 * Every write to `places` and `placeTiles` goes through this file: each place is written, and each
 * affected tile once. It reads and then writes, so call it after the transaction's other reads.
 */
export async function writePlaces(
  db: Firestore,
  transaction: Transaction,
  changes: PlaceChange[]
): Promise<void> {
  const writeDocuments = await preparePlaceWrites(db, transaction, changes);
  writeDocuments();
}
