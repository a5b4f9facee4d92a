import { chunk, delay, isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { PLACE_CATEGORIES, type PlaceSummary, placeSummarySchema } from './schemas';
import { idSchema } from '../core/schemas';

/**
 * `placeTiles/{tileId}`. Each entry is a JSON string keyed by place id: Firestore's wire format
 * wraps every field in a typed object, which makes a map several times larger and slower to decode.
 */
export const placeTileSchema = z.object({
  id: idSchema,
  // Entries are checked as they are decoded. `z.record` would copy thousands in one task.
  entries: z.custom<Record<string, string>>(isPlainObject),
});
export type PlaceTile = z.infer<typeof placeTileSchema>;

/** Leaves a margin below Firestore's document limit of 1 MiB. */
export const MAX_TILE_BYTES = 1_000_000;

const ENTRY_DEFAULTS = {
  hours: [],
  knownFor: [],
  externalRating: null,
  starCounts: [0, 0, 0, 0, 0],
  thumbnailUrl: null,
  thumbnailOwnerId: null,
  attribution: '',
} satisfies Partial<PlaceSummary>;

/** Keeps the summary fields of `place`, except its id and the values that equal their default. */
export function encodeTileEntry(place: PlaceSummary): string {
  const defaults: Record<string, unknown> = { ...ENTRY_DEFAULTS, id: place.id };
  const fields = Object.entries(placeSummarySchema.parse(place)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name])
  );
  return JSON.stringify(Object.fromEntries(fields));
}

const CATEGORIES = new Set<unknown>(PLACE_CATEGORIES);

/**
 * `encodeTileEntry` validated the entry. Parsing it with zod again would stall the phone
 * on a city's thousands of entries, so this checks only what a newer release could change.
 */
export function decodeTileEntry(placeId: string, entry: string): PlaceSummary {
  const place: PlaceSummary = { id: placeId, ...ENTRY_DEFAULTS, ...JSON.parse(entry) };
  if (!CATEGORIES.has(place.category)) throw new Error(`category ${place.category} is unknown`);
  return place;
}

function decodeEntries(
  tile: PlaceTile,
  placeIds: string[],
  onError: (error: unknown) => void
): PlaceSummary[] {
  return placeIds.flatMap(placeId => {
    try {
      return decodeTileEntry(placeId, tile.entries[placeId] ?? '');
    } catch (cause) {
      onError(new Error(`Entry ${placeId} of tile ${tile.id} is invalid`, { cause }));
      return [];
    }
  });
}

/** Passes each invalid entry to `onError` and skips it. */
export function decodeTile(tile: PlaceTile, onError: (error: unknown) => void): PlaceSummary[] {
  return decodeEntries(tile, Object.keys(tile.entries), onError);
}

/** Leaves most of a frame for parsing the next tile's document. */
const ENTRIES_PER_TASK = 500;

/** Like `decodeTile`, by tile id. It yields to the event loop, so that a city delays no tap. */
export async function decodeTilesInTasks(
  tiles: Iterable<PlaceTile>,
  onError: (error: unknown) => void
): Promise<Map<string, PlaceSummary[]>> {
  const placesByTileId = new Map<string, PlaceSummary[]>();
  let taskEntryCount = 0;
  for (const tile of tiles) {
    const places: PlaceSummary[] = [];
    for (const placeIds of chunk(Object.keys(tile.entries), ENTRIES_PER_TASK)) {
      taskEntryCount += placeIds.length;
      if (taskEntryCount > ENTRIES_PER_TASK) {
        await delay(0);
        taskEntryCount = placeIds.length;
      }
      places.push(...decodeEntries(tile, placeIds, onError));
    }
    placesByTileId.set(tile.id, places);
  }
  return placesByTileId;
}
