import { type EventTiming, MAX_EVENT_DURATION_MS } from './schemas';
import { DAY_MS, DAYS_PER_WEEK, HOUR_MS } from '../time/durations';
import { getWeekdayIndex, toLocalTime, WEEKDAYS } from '../time/local-time';

export const TIME_FILTERS = ['now', 'today', 'weekend', 'week'] as const;
export type TimeFilter = (typeof TIME_FILTERS)[number];

/** How long the pin of an ended event stays on the map. */
export const PAST_PIN_DURATION_MS = DAY_MS;

const SATURDAY_INDEX = WEEKDAYS.indexOf('saturday');

export function hasEventEnded({ endAt }: Pick<EventTiming, 'endAt'>, now: number): boolean {
  return endAt <= now;
}

export function isEventRunning(event: Omit<EventTiming, 'timeZone'>, now: number): boolean {
  return event.startAt <= now && !hasEventEnded(event, now);
}

/** The first day of the weekend that `epochDay` is in or precedes. */
function getSaturday(epochDay: number): number {
  return epochDay - getWeekdayIndex(epochDay) + SATURDAY_INDEX;
}

/** Days are those of the event's own time zone. */
export function matchesTimeFilter(event: EventTiming, filter: TimeFilter, now: number): boolean {
  if (hasEventEnded(event, now)) return false;
  const today = toLocalTime(now, event.timeZone).epochDay;
  const startDay = toLocalTime(event.startAt, event.timeZone).epochDay;

  switch (filter) {
    case 'now':
      return event.startAt <= now;
    case 'today':
      return startDay <= today;
    case 'weekend': {
      const saturday = getSaturday(today);
      return startDay === saturday || startDay === saturday + 1;
    }
    case 'week':
      return event.startAt <= now + DAYS_PER_WEEK * DAY_MS;
  }
}

export interface StartRange {
  minStartAt: number;
  maxStartAt: number;
}

const LOOKAHEAD_DAY_COUNTS: Record<TimeFilter, number> = {
  now: 0,
  today: 1.1,
  weekend: 7.1,
  week: 7,
};
const UNFILTERED_LOOKAHEAD_DAY_COUNT = 181;

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** No time zone's current or coming weekend starts before this instant. */
function getEarliestWeekendStart(now: number): number {
  const earliestToday = Math.floor((now + MIN_UTC_OFFSET_MS) / DAY_MS);
  return getSaturday(earliestToday) * DAY_MS - MAX_UTC_OFFSET_MS;
}

/** A range of `startAt` that holds every event which `filter` can match, in any time zone. */
export function getStartRange(filter: TimeFilter | null, now: number): StartRange {
  const minEndAt = filter ? now : now - PAST_PIN_DURATION_MS;
  const dayCount = filter ? LOOKAHEAD_DAY_COUNTS[filter] : UNFILTERED_LOOKAHEAD_DAY_COUNT;
  const minStartAt = minEndAt - MAX_EVENT_DURATION_MS;
  return {
    // A query returns only its soonest events, which would otherwise be those of the weekdays.
    minStartAt:
      filter === 'weekend' ? Math.max(minStartAt, getEarliestWeekendStart(now)) : minStartAt,
    maxStartAt: now + dayCount * DAY_MS,
  };
}
