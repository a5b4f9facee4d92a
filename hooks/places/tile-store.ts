import { create } from 'zustand';

import type { Coordinates } from '@/domain/geo/coordinates';
import { getTileId } from '@/domain/geo/tiles';
import type { PlaceSummary } from '@/domain/places/schemas';
import { MINUTE_MS } from '@/domain/time/durations';
import type { FirebaseClients } from '@/services/firebase';
import { fetchPlaceTiles } from '@/services/place-tiles';

const TILE_MAX_AGE_MS = 30 * MINUTE_MS;
const MAX_CACHED_TILE_COUNT = 1500;

export interface CachedTile {
  places: PlaceSummary[];
  fetchedAt: number;
}

/** Every tile read so far, oldest first. Map and Places share it, so neither reads one twice. */
export const useTileStore = create<{ tiles: Map<string, CachedTile> }>(() => ({
  tiles: new Map(),
}));

export function getExpiredTileIds(
  tiles: Map<string, CachedTile>,
  tileIds: string[],
  now: number
): string[] {
  return tileIds.filter(tileId => (tiles.get(tileId)?.fetchedAt ?? 0) < now - TILE_MAX_AGE_MS);
}

export function storeTiles(newTiles: [tileId: string, tile: CachedTile][]): void {
  const newIds = new Set(newTiles.map(([tileId]) => tileId));
  const otherTiles = [...useTileStore.getState().tiles].filter(([tileId]) => !newIds.has(tileId));
  useTileStore.setState({
    tiles: new Map([...otherTiles, ...newTiles].slice(-MAX_CACHED_TILE_COUNT)),
  });
}

/** Reads the tiles that are missing or expired. A failure leaves the cached ones as they are. */
export async function loadTiles(
  firebase: FirebaseClients,
  tileIds: string[],
  now: number
): Promise<void> {
  const expiredIds = getExpiredTileIds(useTileStore.getState().tiles, tileIds, now);
  const placesByTileId = await fetchPlaceTiles(firebase, expiredIds);
  storeTiles(expiredIds.map(id => [id, { places: placesByTileId.get(id) ?? [], fetchedAt: now }]));
}

/** Call these after changing a place; mounted screens then read the tiles again. */
export function expireTiles(tileIds: string[]): void {
  const cachedTiles = [...useTileStore.getState().tiles].filter(([id]) => tileIds.includes(id));
  storeTiles(cachedTiles.map(([tileId, tile]) => [tileId, { ...tile, fetchedAt: 0 }]));
}

/** Call it when the member looks an area up again, so that a newly imported city appears. */
export function expireEmptyTiles(): void {
  const emptyTiles = [...useTileStore.getState().tiles].filter(
    ([, tile]) => tile.places.length === 0
  );
  storeTiles(emptyTiles.map(([tileId, tile]) => [tileId, { ...tile, fetchedAt: 0 }]));
}

export function expireTileAt(point: Coordinates): void {
  expireTiles([getTileId(point)]);
}
