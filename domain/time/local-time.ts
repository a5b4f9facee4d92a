import { tzOffset } from '@date-fns/tz';

import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS } from './durations';

/** A wall-clock reading in some time zone. */
export interface LocalTime {
  /** Calendar days since 1970-01-01. */
  epochDay: number;
  minuteOfDay: number;
}

/** Monday first, like `Place.hours`. */
export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const EPOCH_WEEKDAY_INDEX = WEEKDAYS.indexOf('thursday');

// An Intl conversion costs about 0.7 ms on Hermes, so each zone converts once per UTC day.
const dayStartOffsetsByZone = new Map<string, Map<number, number>>();

function computeOffsetMs(instant: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(instant));
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`timeZone "${timeZone}" is not supported`);
  return offsetMinutes * MINUTE_MS;
}

function getDayStartOffsetMs(utcDay: number, timeZone: string): number {
  let offsets = dayStartOffsetsByZone.get(timeZone);
  if (!offsets) {
    offsets = new Map();
    dayStartOffsetsByZone.set(timeZone, offsets);
  }
  let offsetMs = offsets.get(utcDay);
  if (offsetMs === undefined) {
    offsetMs = computeOffsetMs(utcDay * DAY_MS, timeZone);
    offsets.set(utcDay, offsetMs);
  }
  return offsetMs;
}

export function getOffsetMs(instant: number, timeZone: string): number {
  const utcDay = Math.floor(instant / DAY_MS);
  const offsetMs = getDayStartOffsetMs(utcDay, timeZone);
  const hasTransition = offsetMs !== getDayStartOffsetMs(utcDay + 1, timeZone);
  return hasTransition ? computeOffsetMs(instant, timeZone) : offsetMs;
}

export function toLocalTime(instant: number, timeZone: string): LocalTime {
  const localMs = instant + getOffsetMs(instant, timeZone);
  const epochDay = Math.floor(localMs / DAY_MS);
  return { epochDay, minuteOfDay: Math.floor((localMs - epochDay * DAY_MS) / MINUTE_MS) };
}

/** Returns null for a time that a clock change skips, and the earlier of a repeated time. */
export function toInstant({ epochDay, minuteOfDay }: LocalTime, timeZone: string): number | null {
  const localMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  const candidates = [localMs - DAY_MS, localMs + DAY_MS].map(
    sample => localMs - getOffsetMs(sample, timeZone)
  );
  return candidates.find(instant => instant + getOffsetMs(instant, timeZone) === localMs) ?? null;
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(epochDay: number): number {
  return (epochDay + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK;
}

/** Returns `YYYY-MM-DD`. */
export function toLocalDate(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function toEpochDay(localDate: string): number {
  return Date.parse(`${localDate}T00:00:00Z`) / DAY_MS;
}
