import { range } from 'es-toolkit';

import type { Bounds } from './bounds';
import type { Coordinates } from './coordinates';

/** An event stores the id of its cell in each of these grids. The last one spans the world. */
const CELL_SIZES_DEGREES = [1, 4, 16, 180];

/**
 * Firestore allows 100 filters and sort orders in the disjunctive normal form of a query, and the
 * events query repeats up to 14 of them for each cell.
 */
export const MAX_CELL_IDS_PER_QUERY = 6;

function getGridCellIds({ south, north, west, east }: Bounds, sizeDegrees: number): string[] {
  const getRow = (lat: number): number => Math.floor((lat + 90) / sizeDegrees);
  const getColumn = (lng: number): number => Math.floor((lng + 180) / sizeDegrees);
  const rows = range(getRow(south), getRow(north) + 1);
  const columns = range(getColumn(west), getColumn(east) + 1);
  return rows.flatMap(row => columns.map(column => `${sizeDegrees}_${row}_${column}`));
}

/** One cell of each grid. */
export function getCellIds({ lat, lng }: Coordinates): string[] {
  const bounds = { south: lat, north: lat, west: lng, east: lng };
  return CELL_SIZES_DEGREES.flatMap(sizeDegrees => getGridCellIds(bounds, sizeDegrees));
}

/** The smallest cells that cover `bounds` in one query. Split `bounds` at the antimeridian first. */
export function getCoveringCellIds(bounds: Bounds): string[] {
  for (const sizeDegrees of CELL_SIZES_DEGREES) {
    const cellIds = getGridCellIds(bounds, sizeDegrees);
    if (cellIds.length <= MAX_CELL_IDS_PER_QUERY) return cellIds;
  }
  throw new RangeError(`Longitudes ${bounds.west} to ${bounds.east} exceed [-180, 180]`);
}
