import { range } from 'es-toolkit';

import { type Bounds, splitAtAntimeridian } from './bounds';
import type { Coordinates } from './coordinates';

/** A tile is 0.05° on each side. */
const TILES_PER_DEGREE = 20;

/** Firestore's limit for an `in` filter. Such a query is billed only for the tiles that exist. */
export const MAX_TILE_IDS_PER_QUERY = 30;

function getRow(lat: number): number {
  return Math.floor((lat + 90) * TILES_PER_DEGREE);
}

function getColumn(lng: number): number {
  return Math.floor((lng + 180) * TILES_PER_DEGREE);
}

export function getTileId({ lat, lng }: Coordinates): string {
  return `${getRow(lat)}_${getColumn(lng)}`;
}

export function getTileIds(bounds: Bounds): string[] {
  return splitAtAntimeridian(bounds).flatMap(({ south, north, west, east }) => {
    const columns = range(getColumn(west), getColumn(east) + 1);
    const rows = range(getRow(south), getRow(north) + 1);
    return rows.flatMap(row => columns.map(column => `${row}_${column}`));
  });
}

/** Counts the tiles of `bounds` without listing them. */
export function countTiles({ south, north, west, east }: Bounds): number {
  return (getRow(north) - getRow(south) + 1) * (getColumn(east) - getColumn(west) + 1);
}

/** Grows `bounds` to tile edges, so that nearby viewports share one query. */
export function snapToTiles({ south, north, west, east }: Bounds): Bounds {
  return {
    south: Math.floor(south * TILES_PER_DEGREE) / TILES_PER_DEGREE,
    north: Math.ceil(north * TILES_PER_DEGREE) / TILES_PER_DEGREE,
    west: Math.floor(west * TILES_PER_DEGREE) / TILES_PER_DEGREE,
    east: Math.ceil(east * TILES_PER_DEGREE) / TILES_PER_DEGREE,
  };
}
