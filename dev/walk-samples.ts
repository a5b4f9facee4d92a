import { range } from 'es-toolkit';

import { type Coordinates, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/domain/geo/coordinates';
import { SECOND_MS } from '@/domain/time/durations';
import type { WalkSample } from '@/domain/walks/distance';

const ORIGIN = { lat: 41.92, lng: -87.635 };
const STEP_M = 20;
const STEP_MS = 15 * SECOND_MS;

export function buildSample(
  timestamp: number,
  { northM = 0, eastM = 0, accuracyM = 5 } = {},
  origin: Coordinates = ORIGIN
): WalkSample {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
    accuracyM,
    timestamp,
  };
}

/** A walk due north at 80 m a minute, from `fromM` north of the origin. */
export function buildStraightWalk(startAt: number, distanceM: number, fromM = 0): WalkSample[] {
  return range(distanceM / STEP_M + 1).map(index =>
    buildSample(startAt + index * STEP_MS, { northM: fromM + index * STEP_M })
  );
}
