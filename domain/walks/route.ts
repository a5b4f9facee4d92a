import { round } from 'es-toolkit';
import simplify from 'simplify-js';
import { z } from 'zod';

import {
  type Coordinates,
  coordinatesSchema,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '../geo/coordinates';

export const MAX_ROUTE_POINT_COUNT = 250;
const INITIAL_TOLERANCE_M = 2;
/** About one metre. */
const COORDINATE_DECIMALS = 5;

/** A point of a walk in progress. `distanceM` is the total up to it. */
export const routePointSchema = coordinatesSchema.extend({
  timestamp: z.number(),
  distanceM: z.number(),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) };
}

/** Keeps the shape of `route` in at most `MAX_ROUTE_POINT_COUNT` points. */
export function simplifyRoute(route: Coordinates[]): Coordinates[] {
  const [origin] = route;
  if (!origin) return [];
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const projected = route.map(({ lat, lng }) => ({
    x: wrapLongitude(lng - origin.lng) * metersPerLngDegree,
    y: lat * METERS_PER_DEGREE,
  }));

  let toleranceM = INITIAL_TOLERANCE_M;
  let simplified = simplify(projected, toleranceM);
  while (simplified.length > MAX_ROUTE_POINT_COUNT) {
    toleranceM *= 1.5;
    simplified = simplify(projected, toleranceM);
  }
  return simplified.map(({ x, y }) =>
    roundCoordinates({
      lat: y / METERS_PER_DEGREE,
      lng: wrapLongitude(origin.lng + x / metersPerLngDegree),
    })
  );
}
