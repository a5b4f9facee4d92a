import { z } from 'zod';

import {
  type Coordinates,
  coordinatesSchema,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from './coordinates';

/** `west` is at most `east`; across the antimeridian one of them lies outside [-180, 180]. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A map viewport: its centre and its span in degrees. */
export const regionSchema = coordinatesSchema.extend({
  latDelta: z.number().positive(),
  lngDelta: z.number().positive(),
});
export type Region = z.infer<typeof regionSchema>;

export function getRegionAround({ lat, lng }: Coordinates, radiusM: number): Region {
  const latDelta = (2 * radiusM) / METERS_PER_DEGREE;
  const lngDelta = Math.min(360, latDelta / Math.cos(lat * RADIANS_PER_DEGREE));
  return { lat, lng, latDelta, lngDelta };
}

export function getRegionBounds({ lat, lng, latDelta, lngDelta }: Region): Bounds {
  return {
    south: Math.max(-90, lat - latDelta / 2),
    north: Math.min(90, lat + latDelta / 2),
    west: lng - lngDelta / 2,
    east: lng + lngDelta / 2,
  };
}

export function getBoundsAround(center: Coordinates, radiusM: number): Bounds {
  return getRegionBounds(getRegionAround(center, radiusM));
}

/** Returns one or two bounds whose longitudes all lie within [-180, 180]. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const { west, east } = bounds;
  if (east - west >= 360) return [{ ...bounds, west: -180, east: 180 }];
  if (west >= -180 && east <= 180) return [bounds];
  return [
    { ...bounds, west: west < -180 ? west + 360 : west, east: 180 },
    { ...bounds, west: -180, east: east > 180 ? east - 360 : east },
  ];
}

/** Keeps the order of `points`. */
export function filterInBounds<Point extends Coordinates>(
  points: Point[],
  { south, north, west, east }: Bounds
): Point[] {
  return points.filter(
    ({ lat, lng }) =>
      lat >= south &&
      lat <= north &&
      ((lng >= west && lng <= east) || lng + 360 <= east || lng - 360 >= west)
  );
}

export function isInBounds(point: Coordinates, bounds: Bounds): boolean {
  return filterInBounds([point], bounds).length > 0;
}

const DEFAULT_MARGIN_FACTORS = { lat: 1.5, lng: 1.5 };

/** The viewport that shows all `points` with a margin, and at least `minRadiusM` around them. */
export function getRegionContaining(
  points: [Coordinates, ...Coordinates[]],
  minRadiusM: number,
  marginFactors: { lat: number; lng: number } = DEFAULT_MARGIN_FACTORS
): Region {
  const originLng = points[0].lng;
  const lats = points.map(point => point.lat);
  const lngOffsets = points.map(point => wrapLongitude(point.lng - originLng));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngOffsets), Math.max(...lngOffsets)];
  const center = { lat: (south + north) / 2, lng: wrapLongitude(originLng + (west + east) / 2) };
  const minRegion = getRegionAround(center, minRadiusM);
  return {
    ...center,
    latDelta: Math.max(minRegion.latDelta, (north - south) * marginFactors.lat),
    lngDelta: Math.max(minRegion.lngDelta, (east - west) * marginFactors.lng),
  };
}
