import { isEqual, sortBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getTileId } from '@/domain/geo/tiles';
import { getPlaces } from '@/functions/src/core/collections';
import { type PlaceChange, writePlaces } from '@/functions/src/places/write-places';

import type { ImportedRow } from './convert-row';
import { findIdConflict, mergePlace } from './merge-place';
import type { SkippedRow } from './plan-import';

// Eight full tiles of 1 MB and their places stay below Firestore's request limit of 10 MiB.
const MAX_BATCH_TILE_COUNT = 8;
const MAX_BATCH_ROW_COUNT = 300;

export interface SaveResult {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedRows: SkippedRow[];
}

function createEmptyResult(): SaveResult {
  return { addedCount: 0, updatedCount: 0, unchangedCount: 0, skippedRows: [] };
}

/** Sorts by tile, so that each tile is rewritten as seldom as possible. */
export function createBatches(rows: ImportedRow[]): ImportedRow[][] {
  const entries = rows.map(row => ({ row, tileId: getTileId(row.place) }));
  const batches: { rows: ImportedRow[]; tileIds: Set<string> }[] = [];
  for (const { row, tileId } of sortBy(entries, ['tileId'])) {
    const batch = batches.at(-1);
    const hasCapacity =
      batch !== undefined &&
      batch.rows.length < MAX_BATCH_ROW_COUNT &&
      (batch.tileIds.has(tileId) || batch.tileIds.size < MAX_BATCH_TILE_COUNT);
    if (hasCapacity) {
      batch.rows.push(row);
      batch.tileIds.add(tileId);
    } else {
      batches.push({ rows: [row], tileIds: new Set([tileId]) });
    }
  }
  return batches.map(batch => batch.rows);
}

async function saveBatch(
  db: Firestore,
  transaction: Transaction,
  rows: ImportedRow[]
): Promise<SaveResult> {
  const places = getPlaces(db);
  const snapshots = await transaction.getAll(...rows.map(({ place }) => places.doc(place.id)));
  const result = createEmptyResult();
  const changes: PlaceChange[] = [];

  for (const [index, row] of rows.entries()) {
    const before = snapshots[index]?.data();
    if (!before) {
      changes.push({ before: null, after: row.place });
      result.addedCount++;
      continue;
    }
    const conflict = findIdConflict(before, row.place);
    const after = mergePlace(before, row);
    if (conflict) {
      result.skippedRows.push({ rowNumber: row.rowNumber, name: row.place.name, ...conflict });
    } else if (isEqual(before, after)) {
      result.unchangedCount++;
    } else {
      changes.push({ before, after: { ...after, cachedAt: row.place.cachedAt } });
      result.updatedCount++;
    }
  }
  await writePlaces(db, transaction, changes);
  return result;
}

/** Each batch is atomic and idempotent, so running again completes an interrupted import. */
export async function savePlaces(
  db: Firestore,
  rows: ImportedRow[],
  onProgress: (processedCount: number) => void = () => {}
): Promise<SaveResult> {
  const total = createEmptyResult();
  let processedCount = 0;
  for (const batch of createBatches(rows)) {
    const result = await db
      .runTransaction(transaction => saveBatch(db, transaction, batch))
      .catch((cause: Error) => {
        const message = `Stopped after ${processedCount} of ${rows.length} places: ${cause.message}`;
        throw new Error(message, { cause });
      });
    total.addedCount += result.addedCount;
    total.updatedCount += result.updatedCount;
    total.unchangedCount += result.unchangedCount;
    total.skippedRows.push(...result.skippedRows);
    processedCount += batch.length;
    onProgress(processedCount);
  }
  return total;
}
