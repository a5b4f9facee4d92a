import { memoize } from 'es-toolkit';

import type { PlaceSummary } from './schemas';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../time/durations';
import { getWeekdayIndex, toLocalTime } from '../time/local-time';

/** Minutes from the start of a day. `end` exceeds one day when the interval passes midnight. */
export interface HoursInterval {
  start: number;
  end: number;
}

export interface StatusChange {
  /** Calendar days after today, at the place. */
  dayOffset: number;
  weekdayIndex: number;
  minuteOfDay: number;
  minutesUntil: number;
}

interface OpenStatus {
  state: 'open' | 'closed' | 'unknown';
  /** When it next closes or opens; null when the state holds all week. */
  nextChange: StatusChange | null;
}

const INTERVAL_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)-(?:([01]\d|2[0-3]):([0-5]\d)|24:00)$/;
const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

function parseInterval(text: string): HoursInterval | null {
  const match = INTERVAL_PATTERN.exec(text);
  if (!match) return null;
  const [, startHour, startMinute, endHour = 24, endMinute = 0] = match;
  const start = Number(startHour) * 60 + Number(startMinute);
  const end = Number(endHour) * 60 + Number(endMinute);
  return { start, end: end <= start ? end + MINUTES_PER_DAY : end };
}

/** Parses one entry of `hours`. Returns null when it is malformed. */
export function parseDayHours(dayHours: string): HoursInterval[] | null {
  const intervals = dayHours === '' ? [] : dayHours.split(',').map(parseInterval);
  return intervals.every(interval => interval !== null) ? intervals : null;
}

/** Sorted, merged intervals in minutes from Monday 00:00, from last week through next week. */
const parseWeekIntervals = memoize((joinedHours: string): HoursInterval[] | null => {
  const days = joinedHours.split(';').map(parseDayHours);
  if (days.length !== DAYS_PER_WEEK || !days.every(day => day !== null)) return null;

  const merged: HoursInterval[] = [];
  [...days, ...days, ...days].forEach((intervals, dayIndex) => {
    const dayStart = dayIndex * MINUTES_PER_DAY - MINUTES_PER_WEEK;
    for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
      const last = merged.at(-1);
      if (last && dayStart + start <= last.end) last.end = Math.max(last.end, dayStart + end);
      else merged.push({ start: dayStart + start, end: dayStart + end });
    }
  });
  return merged;
});

const intervalsByHours = new WeakMap<string[], HoursInterval[] | null>();

/** Equal hours give the same array. A place's hours are joined into a key only once. */
function getWeekIntervals(hours: string[]): HoursInterval[] | null {
  let intervals = intervalsByHours.get(hours);
  if (intervals === undefined) {
    intervals = parseWeekIntervals(hours.join(';'));
    intervalsByHours.set(hours, intervals);
  }
  return intervals;
}

export function getOpenStatus(
  { hours, timeZone }: Pick<PlaceSummary, 'hours' | 'timeZone'>,
  now: number
): OpenStatus {
  const intervals = getWeekIntervals(hours);
  if (!intervals) return { state: 'unknown', nextChange: null };

  const { epochDay, minuteOfDay } = toLocalTime(now, timeZone);
  const todayIndex = getWeekdayIndex(epochDay);
  const minuteOfWeek = todayIndex * MINUTES_PER_DAY + minuteOfDay;
  const interval = intervals.find(({ end }) => end > minuteOfWeek);
  if (!interval) return { state: 'closed', nextChange: null };
  if (interval.end - interval.start >= MINUTES_PER_WEEK) return { state: 'open', nextChange: null };

  const isOpen = interval.start <= minuteOfWeek;
  const changeMinute = isOpen ? interval.end : interval.start;
  const changeDayIndex = Math.floor(changeMinute / MINUTES_PER_DAY);
  return {
    state: isOpen ? 'open' : 'closed',
    nextChange: {
      dayOffset: changeDayIndex - todayIndex,
      weekdayIndex: changeDayIndex % DAYS_PER_WEEK,
      minuteOfDay: changeMinute % MINUTES_PER_DAY,
      minutesUntil: changeMinute - minuteOfWeek,
    },
  };
}

/** For filtering many places: those that share a zone and hours are evaluated once. */
export function createOpenChecker(
  now: number
): (place: Pick<PlaceSummary, 'hours' | 'timeZone'>) => boolean {
  const results = new Map<HoursInterval[], { timeZone: string; isOpen: boolean }>();
  return function checkIsOpen(place) {
    const intervals = place.hours.length > 0 && getWeekIntervals(place.hours);
    if (!intervals) return false;
    const earlierResult = results.get(intervals);
    if (earlierResult?.timeZone === place.timeZone) return earlierResult.isOpen;
    const isOpen = getOpenStatus(place, now).state === 'open';
    results.set(intervals, { timeZone: place.timeZone, isOpen });
    return isOpen;
  };
}
