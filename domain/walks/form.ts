import { z } from 'zod';

import { type ActiveWalk, getElapsedMs } from './active-walk';
import { MAX_WALK_DISTANCE_M, MAX_WALK_DURATION_SEC, type Walk, walkSchema } from './schemas';
import type { ErrorParams, ErrorReason } from '../core/errors';
import { describeIssue } from '../core/schemas';
import { METERS_PER_MILE } from '../geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import { type LocalTime, toInstant, toLocalDate, toLocalTime } from '../time/local-time';

const MAX_MINUTES = MAX_WALK_DURATION_SEC / 60;

const valuesSchema = z.object({
  minutes: z.string(),
  distance: z.string(),
  /** Null until the member picks a time. */
  start: z.custom<LocalTime | null>(),
  petIds: walkSchema.shape.petIds,
});
export type WalkFormValues = z.infer<typeof valuesSchema>;
export type WalkFields = Omit<Walk, 'id' | 'userId'>;

interface WalkFormContext {
  timeZone: string;
  usesMiles: boolean;
  getNow: () => number;
  /** The walk being edited. Its exact values stay unless their field changes. */
  original?: Walk;
}

export function getUnitLengthM(usesMiles: boolean): number {
  return usesMiles ? METERS_PER_MILE : 1000;
}

/** Accepts a point or a comma as the decimal separator. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

export function toFormValues(walk: Walk, usesMiles: boolean): WalkFormValues {
  const distance = Number((walk.distanceM / getUnitLengthM(usesMiles)).toFixed(2));
  return {
    minutes: String(Math.max(1, Math.floor(walk.durationSec / 60))),
    distance: distance > 0 ? String(distance) : '',
    start: null,
    petIds: walk.petIds,
  };
}

function parseDurationSec(text: string, { original, usesMiles }: WalkFormContext): number | null {
  if (original && text === toFormValues(original, usesMiles).minutes) return original.durationSec;
  const minutes = parseDecimal(text) ?? 0;
  return minutes >= 1 && minutes <= MAX_MINUTES ? Math.round(minutes * 60) : null;
}

function parseDistanceM(text: string, { original, usesMiles }: WalkFormContext): number | null {
  if (original && text === toFormValues(original, usesMiles).distance) return original.distanceM;
  const distance = text.trim() === '' ? 0 : parseDecimal(text);
  return distance === null ? null : Math.round(distance * getUnitLengthM(usesMiles));
}

/** Until the member picks a start, a new walk is one that has just ended. */
export function getDefaultStart(minutes: string, context: WalkFormContext): number {
  const durationMs = (parseDurationSec(minutes, context) ?? 0) * SECOND_MS;
  return context.original?.startedAt ?? context.getNow() - durationMs;
}

export function createWalkFormSchema(
  context: WalkFormContext
): z.ZodType<WalkFields, WalkFormValues> {
  const { timeZone, usesMiles, original, getNow } = context;
  return valuesSchema.transform(({ minutes, distance, start, petIds }, refinement) => {
    function addIssue(field: string, reason: ErrorReason, params?: ErrorParams): void {
      refinement.addIssue({ code: 'custom', path: [field], ...describeIssue(reason, params) });
    }

    const durationSec = parseDurationSec(minutes, context);
    const distanceM = parseDistanceM(distance, context);
    const startedAt = start ? toInstant(start, timeZone) : getDefaultStart(minutes, context);

    if (durationSec === null) {
      addIssue('minutes', 'walk_duration_invalid', { maxMinutes: MAX_MINUTES });
    }
    if (distanceM === null) addIssue('distance', 'walk_distance_invalid');
    else if (distanceM > MAX_WALK_DISTANCE_M) {
      const maxDistance = Math.floor(MAX_WALK_DISTANCE_M / getUnitLengthM(usesMiles));
      addIssue('distance', 'walk_distance_too_long', { maxDistance });
    }
    if (startedAt === null) addIssue('start', 'walk_time_skipped');
    else if (startedAt + (durationSec ?? 0) * SECOND_MS > getNow() + MINUTE_MS) {
      addIssue('start', 'walk_in_future');
    }
    if (durationSec === null || distanceM === null || startedAt === null) return z.NEVER;

    // The device may be in another zone by now, which must not move the walk to another day.
    const localDate =
      original && !start
        ? original.localDate
        : toLocalDate(toLocalTime(startedAt, timeZone).epochDay);
    return { petIds, startedAt, localDate, durationSec, distanceM };
  });
}

/** Why `endedAt` cannot be the end of `walk`, or null when it can. */
export function findEndError(walk: ActiveWalk, endedAt: number, now: number): ErrorReason | null {
  if (endedAt <= walk.startedAt) return 'walk_end_before_start';
  if (endedAt > now) return 'walk_in_future';
  return getElapsedMs(walk, endedAt) > MAX_WALK_DURATION_SEC * SECOND_MS ? 'walk_too_long' : null;
}
