import { range } from 'es-toolkit';

import type { HoursInterval } from './opening-hours';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../time/durations';

export const ALL_DAY_HOURS = '00:00-24:00';

/** Indexes into `Place.hours`, in the order of a week that starts on `firstWeekdayIndex`. */
export function getWeekdayIndexes(firstWeekdayIndex: number): number[] {
  return range(DAYS_PER_WEEK).map(offset => (firstWeekdayIndex + offset) % DAYS_PER_WEEK);
}

function serializeMinute(minute: number): string {
  const minuteOfDay = minute % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function serializeInterval({ start, end }: HoursInterval): string {
  const endText = end % MINUTES_PER_DAY === 0 ? '24:00' : serializeMinute(end);
  return `${serializeMinute(start)}-${endText}`;
}

/** The inverse of `parseDayHours`. It sorts the intervals. */
export function serializeDayHours(intervals: HoursInterval[]): string {
  return intervals.map(serializeInterval).sort().join(',');
}

export const DEFAULT_INTERVAL: HoursInterval = { start: 9 * 60, end: 17 * 60 };

/** A starting point for a further interval: two hours, from an hour after the last one ends. */
export function createIntervalAfter(intervals: HoursInterval[]): HoursInterval {
  const start = ((intervals.at(-1) ?? DEFAULT_INTERVAL).end + 60) % MINUTES_PER_DAY;
  return { start, end: start + 2 * 60 };
}
