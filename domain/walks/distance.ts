import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { coordinatesSchema, getDistanceM } from '../geo/coordinates';
import { SECOND_MS } from '../time/durations';

const MAX_ACCURACY_M = 50;
const MIN_STEP_M = 10;
/** A step must exceed this fraction of the sum of its two accuracy radii. */
const ACCURACY_FACTOR = 0.75;
/** A slower displacement is drift until it leaves `DRIFT_RADIUS_M`. */
const MIN_SPEED_M_PER_SEC = 0.2;
const DRIFT_RADIUS_M = 30;
/** A sprint. Anything faster is a wrong position or a vehicle. */
const MAX_SPEED_M_PER_SEC = 7;

const sampleSchema = coordinatesSchema.extend({ accuracyM: z.number(), timestamp: z.number() });
export type WalkSample = z.infer<typeof sampleSchema>;

/** The state of the distance filter. Its size does not depend on the number of samples. */
export const odometerSchema = z.object({
  distanceM: z.number(),
  /** Where the current step began. */
  anchor: sampleSchema.nullable(),
  /** The last accepted sample. */
  latest: sampleSchema.nullable(),
  /** A sample that was unreachable from `latest`, kept in case the next one confirms it. */
  outlier: sampleSchema.nullable(),
});
type Odometer = z.infer<typeof odometerSchema>;

export function createOdometer(distanceM = 0): Odometer {
  return { distanceM, anchor: null, latest: null, outlier: null };
}

function isUsable({ lat, lng, accuracyM, timestamp }: WalkSample): boolean {
  // iOS marks an invalid position with a negative accuracy.
  const isAccurate = accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
  return isAccurate && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && Number.isFinite(timestamp);
}

function getElapsedSec(from: WalkSample, to: WalkSample): number {
  return (to.timestamp - from.timestamp) / SECOND_MS;
}

function isReachable(from: WalkSample, to: WalkSample): boolean {
  const rangeM = MAX_SPEED_M_PER_SEC * getElapsedSec(from, to) + from.accuracyM + to.accuracyM;
  return getDistanceM(from, to) <= rangeM;
}

function measureStep(distanceM: number, anchor: WalkSample, sample: WalkSample): Odometer {
  const unchanged = { distanceM, anchor, latest: sample, outlier: null };
  const stepM = getDistanceM(anchor, sample);
  const speedMPerSec = stepM / getElapsedSec(anchor, sample);

  // The first positions after a cold start converge, which is not movement.
  const isConverging =
    distanceM === 0 && sample.accuracyM < anchor.accuracyM / 2 && stepM <= anchor.accuracyM;
  if (isConverging) return { ...unchanged, anchor: sample };

  const minStepM = Math.max(
    speedMPerSec < MIN_SPEED_M_PER_SEC ? DRIFT_RADIUS_M : MIN_STEP_M,
    ACCURACY_FACTOR * (anchor.accuracyM + sample.accuracyM)
  );
  if (stepM < minStepM) return unchanged;
  if (speedMPerSec > MAX_SPEED_M_PER_SEC) return { ...unchanged, anchor: sample };
  return { ...unchanged, anchor: sample, distanceM: distanceM + stepM };
}

export function advanceOdometer(odometer: Odometer, sample: WalkSample): Odometer {
  const { distanceM, anchor, latest, outlier } = odometer;
  if (!isUsable(sample)) return odometer;
  if (!anchor || !latest) return { distanceM, anchor: sample, latest: sample, outlier: null };
  if (sample.timestamp <= latest.timestamp) return odometer;
  if (isReachable(latest, sample)) return measureStep(distanceM, anchor, sample);
  // Two samples agree on a new position, so measuring continues there without the jump.
  if (outlier && sample.timestamp > outlier.timestamp && isReachable(outlier, sample)) {
    return measureStep(distanceM, outlier, sample);
  }
  return { ...odometer, outlier: sample };
}

/** In metres. The live figure applies `advanceOdometer` to the same samples one at a time. */
export function computeWalkDistance(samples: WalkSample[]): number {
  const sorted = sortBy(samples.filter(isUsable), ['timestamp']);
  return sorted.reduce(advanceOdometer, createOdometer()).distanceM;
}
