import { getRegionBounds, type Region } from '../geo/bounds';
import { type Coordinates, RADIANS_PER_DEGREE, wrapLongitude } from '../geo/coordinates';
import { countTiles } from '../geo/tiles';

/** A metropolitan area: about 60 by 120 km. */
export const MAX_VISIBLE_TILE_COUNT = 400;
const MAX_EVENT_LAT_DELTA = 12;
const MAX_LOADED_TILE_COUNT = 600;

/** What the map loads at a zoom level. */
export type MapDetail = 'places' | 'events' | 'nothing';

export function getMapDetail(region: Region): MapDetail {
  if (region.latDelta > MAX_EVENT_LAT_DELTA) return 'nothing';
  return countTiles(getRegionBounds(region)) > MAX_VISIBLE_TILE_COUNT ? 'events' : 'places';
}

/**
 * The tiles to keep on the map after a pan. It returns `loadedIds` itself when they include
 * `visibleIds`, so that a pan within loaded tiles keeps the list of places.
 */
export function extendTileIds(loadedIds: string[], visibleIds: string[]): string[] {
  const loadedIdSet = new Set(loadedIds);
  const newIds = visibleIds.filter(tileId => !loadedIdSet.has(tileId));
  if (newIds.length === 0) return loadedIds;
  const isJump = newIds.length === visibleIds.length;
  return isJump || loadedIds.length + newIds.length > MAX_LOADED_TILE_COUNT
    ? visibleIds
    : [...loadedIds, ...newIds];
}

/** Nearest first, by a planar distance that is exact enough within one view. */
export function sortByProximity<Point extends Coordinates>(
  points: Point[],
  center: Coordinates
): Point[] {
  const lngScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const entries = points.map(point => ({
    point,
    distance: Math.hypot(point.lat - center.lat, wrapLongitude(point.lng - center.lng) * lngScale),
  }));
  return entries.sort((a, b) => a.distance - b.distance).map(entry => entry.point);
}

/** The share of the view's height above its centre that a preview with a list leaves uncovered. */
const PREVIEW_CLEARANCE_RATIO = 0.08;

/** The region that lifts `point` above a preview with a list; null when it is clear already. */
export function getRegionAbovePreview(region: Region, point: Coordinates): Region | null {
  const lat = point.lat - region.latDelta * PREVIEW_CLEARANCE_RATIO;
  return lat < region.lat ? { ...region, lat } : null;
}
