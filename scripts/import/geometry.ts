import { isEqual, maxBy, round, sumBy } from 'es-toolkit';
import polylabel from 'polylabel';
import { z } from 'zod';

import type { Coordinates } from '@/domain/geo/coordinates';

import type { RowProblem } from './source-row';
import { parseDecimal } from './tags';

/** About one metre. */
const POLYGON_PRECISION_DEGREES = 0.00001;
/** The precision of OpenStreetMap. */
const COORDINATE_DECIMAL_COUNT = 7;

/** Longitude, then latitude. */
export type Position = [number, number];

const degreesSchema = z.union([z.number(), z.string().transform(parseDecimal).pipe(z.number())]);
// A third value is the altitude.
const positionSchema = z
  .tuple([degreesSchema, degreesSchema], z.unknown())
  .transform(([lng, lat]): Position => [lng, lat]);
const lineSchema = z.array(positionSchema).min(1);
const linesSchema = z.array(lineSchema).min(1);

/** Reads every geometry as a list of parts, each an outline followed by its holes. */
const partsSchema = z.union([
  positionSchema.transform(position => [[[position]]]),
  lineSchema.transform(line => [[line]]),
  linesSchema.transform(rings => [rings]),
  z.array(linesSchema).min(1),
]);

export function describeInvalidCoordinates(message: string): RowProblem {
  return { reason: 'invalid_coordinates', message };
}

function isInRange([lng, lat]: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function toLocation(position: Position): Coordinates | RowProblem {
  const [lng, lat] = position;
  if (!isInRange(position)) {
    return describeInvalidCoordinates(
      `Latitude ${lat} and longitude ${lng} are out of range (±90 and ±180 degrees)`
    );
  }
  if (lat === 0 && lng === 0) return describeInvalidCoordinates('Latitude and longitude are 0');
  return { lat: round(lat, COORDINATE_DECIMAL_COUNT), lng: round(lng, COORDINATE_DECIMAL_COUNT) };
}

export function isClosedRing(line: Position[]): boolean {
  return line.length > 3 && isEqual(line[0], line.at(-1));
}

/** The shoelace formula, in square degrees. */
function computeArea(ring: Position[]): number {
  const doubleArea = sumBy(ring, ([x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? ring[0] ?? [x, y];
    return x * nextY - nextX * y;
  });
  return Math.abs(doubleArea) / 2;
}

/**
 * Takes the `coordinates` of a GeoJSON geometry. Returns a point inside its largest polygon, or
 * the middle vertex of anything else. A centroid can lie outside a concave polygon.
 */
export function locateGeometry(coordinates: unknown): Coordinates | RowProblem {
  const parts = partsSchema.safeParse(coordinates).data ?? [];
  const rings = maxBy(parts, ([outline = []]) => computeArea(outline)) ?? [];
  const [outline = []] = rings;
  const middleVertex = outline[Math.floor(outline.length / 2)];
  if (!middleVertex) return describeInvalidCoordinates('The geometry is missing or malformed');

  const invalidVertex = outline.find(position => !isInRange(position));
  if (invalidVertex || !isClosedRing(outline)) return toLocation(invalidVertex ?? middleVertex);
  const [lng, lat] = polylabel(rings, POLYGON_PRECISION_DEGREES);
  return toLocation([lng, lat]);
}
