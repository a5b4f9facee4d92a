// Hermes rejects some valid time zones, so the app and the server share these bundled rules. They
// cover five years either side of the package's release, in a fifth of an Intl polyfill's size.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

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

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

export function getOffsetMs(instant: number, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not in the bundled zone rules`);
  // The library counts minutes west of UTC.
  return 0 - zone.utcOffset(instant) * MINUTE_MS;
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
