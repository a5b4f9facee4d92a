import { isEqual, range } from 'es-toolkit';

import type { EventDraft } from './draft';
import { hasPinMoved } from './pin';
import { AppError, type ErrorParams, type ErrorReason } from '../core/errors';
import { type EventContent, type EventTiming, MAX_EVENT_DURATION_MS } from '../events/schemas';
import { getTimeZoneAt } from '../geo/time-zone';
import { DAY_MS, DAYS_PER_WEEK, MINUTES_PER_DAY } from '../time/durations';
import { type LocalTime, toInstant, toLocalTime } from '../time/local-time';

export const MAX_LEAD_DAY_COUNT = 180;

export type DraftSchedule = Pick<EventDraft, 'pin' | 'start' | 'end'>;

/** A refusal that a form shows under `field`. */
export class DraftError extends AppError {
  constructor(
    readonly field: 'start' | 'end' | 'occurrenceCount' | 'capacity',
    reason: ErrorReason,
    message: string,
    params: ErrorParams = {}
  ) {
    super(reason, message, params);
  }
}

export function toEpochMinute({ epochDay, minuteOfDay }: LocalTime): number {
  return epochDay * MINUTES_PER_DAY + minuteOfDay;
}

export function addMinutes(time: LocalTime, minuteCount: number): LocalTime {
  const epochMinute = toEpochMinute(time) + minuteCount;
  return {
    epochDay: Math.floor(epochMinute / MINUTES_PER_DAY),
    minuteOfDay: epochMinute % MINUTES_PER_DAY,
  };
}

export function addWeeks(time: LocalTime, weekCount: number): LocalTime {
  return { ...time, epochDay: time.epochDay + weekCount * DAYS_PER_WEEK };
}

function resolveInstant(field: 'start' | 'end', time: LocalTime, timeZone: string): number {
  const instant = toInstant(time, timeZone);
  if (instant !== null) return instant;
  throw new DraftError(
    field,
    'time_skipped',
    `${field} ${JSON.stringify(time)} does not exist in timeZone ${timeZone}`
  );
}

function assertDuration({ startAt, endAt }: EventTiming): void {
  if (endAt <= startAt) {
    throw new DraftError('end', 'end_before_start', `endAt ${endAt} is not after ${startAt}`);
  }
  if (endAt - startAt > MAX_EVENT_DURATION_MS) {
    const message = `Duration ${endAt - startAt} ms exceeds ${MAX_EVENT_DURATION_MS} ms`;
    throw new DraftError('end', 'event_too_long', message);
  }
}

function assertNotTooLate(
  field: DraftError['field'],
  reason: ErrorReason,
  startAt: number,
  now: number
): void {
  if (startAt <= now + MAX_LEAD_DAY_COUNT * DAY_MS) return;
  const message = `startAt ${startAt} is more than ${MAX_LEAD_DAY_COUNT} days after ${now}`;
  throw new DraftError(field, reason, message, { maxDayCount: MAX_LEAD_DAY_COUNT });
}

function assertStartInRange(startAt: number, now: number): void {
  if (startAt <= now) {
    throw new DraftError('start', 'start_in_past', `startAt ${startAt} is not after ${now}`);
  }
  assertNotTooLate('start', 'start_too_late', startAt, now);
}

function resolveTiming(start: LocalTime, end: LocalTime, timeZone: string): EventTiming {
  const startAt = resolveInstant('start', start, timeZone);
  const timing = { startAt, endAt: resolveInstant('end', end, timeZone), timeZone };
  assertDuration(timing);
  return timing;
}

/** One timing a week at the same local time. Throws a `DraftError`. */
export function resolveOccurrences(
  { pin, start, end }: DraftSchedule,
  occurrenceCount: number,
  now: number
): EventTiming[] {
  const timeZone = getTimeZoneAt(pin);
  const first = resolveTiming(start, end, timeZone);
  assertStartInRange(first.startAt, now);

  function resolveWeek(weekIndex: number): EventTiming {
    try {
      return resolveTiming(addWeeks(start, weekIndex), addWeeks(end, weekIndex), timeZone);
    } catch (error) {
      // The first week is valid, so only a clock change can make a later one invalid.
      const message = `Occurrence at weekIndex ${weekIndex} is invalid: ${String(error)}`;
      throw new DraftError('occurrenceCount', 'series_time_skipped', message);
    }
  }

  const timings = [first, ...range(1, occurrenceCount).map(resolveWeek)];
  for (const { startAt } of timings) {
    assertNotTooLate('occurrenceCount', 'series_too_long', startAt, now);
  }
  return timings;
}

/** An unchanged start stays valid, so a running event can be edited. Throws a `DraftError`. */
export function resolveEditedTiming(
  event: EventContent,
  { pin, start, end }: DraftSchedule,
  now: number
): EventTiming {
  const timeZone = hasPinMoved(event, pin) ? getTimeZoneAt(pin) : event.timeZone;

  function resolveEditedInstant(field: 'start' | 'end', time: LocalTime, current: number): number {
    const isUnchanged =
      timeZone === event.timeZone && isEqual(time, toLocalTime(current, timeZone));
    return isUnchanged ? current : resolveInstant(field, time, timeZone);
  }

  const startAt = resolveEditedInstant('start', start, event.startAt);
  const endAt = resolveEditedInstant('end', end, event.endAt);
  assertDuration({ startAt, endAt, timeZone });
  if (startAt !== event.startAt) assertStartInRange(startAt, now);
  if (endAt <= now)
    throw new DraftError('end', 'end_in_past', `endAt ${endAt} is not after ${now}`);
  return { startAt, endAt, timeZone };
}
