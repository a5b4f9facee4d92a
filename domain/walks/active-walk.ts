import { clamp, sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { advanceOdometer, createOdometer, odometerSchema, type WalkSample } from './distance';
import { roundCoordinates, type RoutePoint, routePointSchema } from './route';
import { MAX_WALK_DISTANCE_M, MAX_WALK_DURATION_SEC, type Walk, walkSchema } from './schemas';
import { countSchema, instantSchema } from '../core/schemas';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { toLocalDate, toLocalTime } from '../time/local-time';

const OVERDUE_AFTER_MS = 3 * HOUR_MS;
/** A stop of this length suggests that the walk was over. */
const FINAL_STOP_MS = 30 * MINUTE_MS;

export const activeWalkSchema = walkSchema.omit({ durationSec: true, distanceM: true }).extend({
  /** `interrupted` is a pause that the member did not ask for. */
  status: z.enum(['recording', 'paused', 'interrupted']),
  /** The recorded spans of time. The last one has no `endAt` while `status` is `recording`. */
  intervals: z.array(z.object({ startAt: instantSchema, endAt: instantSchema.nullable() })),
  /** The last instant at which the app is known to have been recording. */
  lastActiveAt: instantSchema,
  /** False when the walk records time only. */
  isTracked: z.boolean(),
  odometer: odometerSchema,
  /** The route is `routeChunkCount` separately stored chunks, followed by `routeTail`. */
  routeChunkCount: countSchema,
  routeTail: z.array(routePointSchema),
});
export type ActiveWalk = z.infer<typeof activeWalkSchema>;

export function createActiveWalk(
  fields: Pick<Walk, 'id' | 'userId' | 'petIds'>,
  now: number,
  timeZone: string
): ActiveWalk {
  return {
    ...fields,
    startedAt: now,
    localDate: toLocalDate(toLocalTime(now, timeZone).epochDay),
    status: 'recording',
    intervals: [{ startAt: now, endAt: null }],
    lastActiveAt: now,
    isTracked: true,
    odometer: createOdometer(),
    routeChunkCount: 0,
    routeTail: [],
  };
}

/** The recorded time up to `instant`, without pauses. */
export function getElapsedMs({ intervals }: ActiveWalk, instant: number): number {
  return sumBy(intervals, ({ startAt, endAt }) =>
    Math.max(0, Math.min(endAt ?? instant, instant) - startAt)
  );
}

export function pauseWalk(
  walk: ActiveWalk,
  pausedAt: number,
  status: 'paused' | 'interrupted' = 'paused'
): ActiveWalk {
  if (walk.status !== 'recording') return walk;
  const intervals = walk.intervals.map(({ startAt, endAt }) => ({
    startAt,
    endAt: endAt ?? pausedAt,
  }));
  return { ...walk, status, intervals };
}

/** The odometer starts afresh, so that movement during the pause is not counted. */
export function resumeWalk(walk: ActiveWalk, now: number): ActiveWalk {
  if (walk.status === 'recording') return walk;
  return {
    ...walk,
    status: 'recording',
    intervals: [...walk.intervals, { startAt: now, endAt: null }],
    lastActiveAt: now,
    odometer: createOdometer(walk.odometer.distanceM),
  };
}

function toRoutePoint(sample: WalkSample, distanceM: number): RoutePoint {
  const { timestamp } = sample;
  return { ...roundCoordinates(sample), timestamp, distanceM: Math.round(distanceM) };
}

function addSample(walk: ActiveWalk, sample: WalkSample): ActiveWalk {
  const previous = walk.odometer;
  const odometer = advanceOdometer(previous, sample);
  if (odometer.distanceM === previous.distanceM) return { ...walk, odometer };
  // An anchor joins the route only with its first step, since it could have been a wrong position.
  const origin = previous.distanceM === 0 ? (previous.outlier ?? previous.anchor) : null;
  const points = [
    ...(origin ? [toRoutePoint(origin, 0)] : []),
    toRoutePoint(sample, odometer.distanceM),
  ];
  return { ...walk, odometer, routeTail: [...walk.routeTail, ...points] };
}

export function addSamples(walk: ActiveWalk, samples: WalkSample[], now: number): ActiveWalk {
  if (walk.status !== 'recording') return walk;
  if (getElapsedMs(walk, now) > MAX_WALK_DURATION_SEC * SECOND_MS) {
    return pauseWalk(walk, now, 'interrupted');
  }
  // The system can deliver a cached position from before the start or the resumption.
  const resumedAt = walk.intervals.at(-1)?.startAt ?? walk.startedAt;
  const recent = samples.filter(sample => sample.timestamp >= resumedAt);
  return sortBy(recent, ['timestamp']).reduce(addSample, { ...walk, lastActiveAt: now });
}

/** The member has probably forgotten to finish the walk. */
export function isOverdue(walk: ActiveWalk, now: number): boolean {
  return getElapsedMs(walk, now) >= OVERDUE_AFTER_MS;
}

/** The start of the first long stop outside a pause, or null when `route` shows none. */
export function findFinalStop(walk: ActiveWalk, route: RoutePoint[], now: number): number | null {
  const stop = route.find((point, index) => {
    const movedAt = route[index + 1]?.timestamp ?? now;
    return getElapsedMs(walk, movedAt) - getElapsedMs(walk, point.timestamp) >= FINAL_STOP_MS;
  });
  return stop?.timestamp ?? null;
}

/** Whatever was recorded after `endedAt` is left out. */
export function completeWalk(
  activeWalk: ActiveWalk,
  fullRoute: RoutePoint[],
  endedAt: number
): { walk: Walk; route: RoutePoint[] } {
  const { id, userId, petIds, startedAt, localDate, odometer } = activeWalk;
  const route = fullRoute.filter(point => point.timestamp <= endedAt);
  const isTruncated = route.length < fullRoute.length;
  const measuredM = isTruncated ? (route.at(-1)?.distanceM ?? 0) : odometer.distanceM;
  const distanceM = Math.min(Math.round(measuredM), MAX_WALK_DISTANCE_M);
  const elapsedSec = Math.floor(getElapsedMs(activeWalk, endedAt) / SECOND_MS);
  const durationSec = clamp(elapsedSec, 1, MAX_WALK_DURATION_SEC);
  return { walk: { id, userId, petIds, startedAt, localDate, durationSec, distanceM }, route };
}
