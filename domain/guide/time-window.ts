import type { TimeWindow } from './schemas';
import type { EventTiming } from '../events/schemas';
import {
  getStartRange,
  hasEventEnded,
  matchesTimeFilter,
  type StartRange,
} from '../events/time-filter';
import { getOpenStatus } from '../places/opening-hours';
import type { PlaceSummary } from '../places/schemas';
import { DAY_MS, DAYS_PER_WEEK, HOUR_MS } from '../time/durations';
import { getOffsetMs, getWeekdayIndex, toLocalTime, WEEKDAYS } from '../time/local-time';

/** Covers a clock change, and a venue in the neighbouring time zone. */
const ZONE_MARGIN_MS = 2 * HOUR_MS;

/** The calendar days of a window that names days; null for one that starts now. */
function getWindowDays(window: TimeWindow | null, timeZone: string, now: number): number[] | null {
  if (window === null || window === 'now' || window === 'today' || window === 'week') return null;
  const today = toLocalTime(now, timeZone).epochDay;
  if (window === 'tomorrow') return [today + 1];
  const monday = today - getWeekdayIndex(today);
  if (window === 'weekend') return [monday + 5, monday + 6].filter(day => day >= today);
  const day = monday + WEEKDAYS.indexOf(window);
  return [day >= today ? day : day + DAYS_PER_WEEK];
}

export function matchesTimeWindow(
  event: EventTiming,
  window: TimeWindow | null,
  now: number
): boolean {
  if (window === 'now' || window === 'today' || window === 'week' || window === 'weekend') {
    return matchesTimeFilter(event, window, now);
  }
  const days = getWindowDays(window, event.timeZone, now);
  const startDay = toLocalTime(event.startAt, event.timeZone).epochDay;
  return !hasEventEnded(event, now) && (days === null || days.includes(startDay));
}

/** A range of `startAt` that holds every match near a point in `timeZone`. */
export function getWindowStartRange(
  window: TimeWindow | null,
  timeZone: string,
  now: number
): StartRange {
  const days = getWindowDays(window, timeZone, now);
  if (days === null) {
    const filter = window === 'now' || window === 'today' || window === 'week' ? window : null;
    return { ...getStartRange(filter, now), minStartAt: getStartRange('now', now).minStartAt };
  }
  const offsetMs = getOffsetMs(now, timeZone);
  // The weekend includes an event that started on Saturday and is still running.
  const firstDay = Math.min(...days) - (window === 'weekend' && days.length === 1 ? 1 : 0);
  return {
    minStartAt: firstDay * DAY_MS - offsetMs - ZONE_MARGIN_MS,
    maxStartAt: (Math.max(...days) + 1) * DAY_MS - offsetMs + ZONE_MARGIN_MS,
  };
}

/** Whether `place` is known to be open at some time in `window`. */
export function isOpenDuring(place: PlaceSummary, window: TimeWindow, now: number): boolean {
  const days = getWindowDays(window, place.timeZone, now);
  if (days) return days.some(day => Boolean(place.hours[getWeekdayIndex(day)]));
  const { state, nextChange } = getOpenStatus(place, now);
  if (state === 'open' || window === 'now') return state === 'open';
  return nextChange !== null && (window === 'week' || nextChange.dayOffset === 0);
}
