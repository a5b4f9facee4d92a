import { memoize, range } from 'es-toolkit';
import OpeningHours from 'opening_hours';

import { serializeDayHours } from '@/domain/places/day-hours';
import type { HoursInterval } from '@/domain/places/opening-hours';
import type { PlaceDetails } from '@/domain/places/schemas';
import { DAYS_PER_WEEK, MINUTE_MS, MINUTES_PER_DAY } from '@/domain/time/durations';

export type PlaceHours = Pick<PlaceDetails, 'hours' | 'hoursNote'>;

const HOLIDAY_NOTE = 'Hours may differ on public holidays.';

/** Excludes dates, school holidays, solar times, open ends and comments, none of which is weekly. */
const WEEKLY_SYNTAX_PATTERN = /^(Mo|Tu|We|Th|Fr|Sa|Su|PH|\d\d:\d\d|24\/7|off|closed|open|[ ,;-])+$/;

/** With these warnings the package's reading is a guess: it takes `9-5` as 09:00 to 05:00. */
const AMBIGUITY_WARNINGS = [
  'ambiguous_single_digit_hour',
  'ambiguous_word',
  'combine_rules',
  'use_multi',
  'vague',
];

/**
 * A Monday. The package evaluates in the process's time zone, and no zone changes its offset near
 * this date. Germany, the package's default location, has no public holiday near it either.
 */
const WEEK_START = new Date(2027, 6, 12).getTime();
/** Lets an interval that crosses either end of the week be seen whole. */
const MARGIN_MINUTES = 2 * MINUTES_PER_DAY;

function toDate(minuteOfWeek: number): Date {
  return new Date(WEEK_START + minuteOfWeek * MINUTE_MS);
}

function toMinuteOfWeek(date: Date): number {
  return (date.getTime() - WEEK_START) / MINUTE_MS;
}

/** An interval can pass midnight only when it is shorter than a day. */
function splitLongInterval({ start, end }: HoursInterval): HoursInterval[] {
  if (end - start < MINUTES_PER_DAY) return [{ start, end }];
  return range(Math.floor(start / MINUTES_PER_DAY), Math.ceil(end / MINUTES_PER_DAY)).map(day => ({
    start: Math.max(start, day * MINUTES_PER_DAY),
    end: Math.min(end, (day + 1) * MINUTES_PER_DAY),
  }));
}

function getWeeklyHours(schedule: OpeningHours): string[] {
  const weekEnd = DAYS_PER_WEEK * MINUTES_PER_DAY;
  const intervals = schedule
    .getOpenIntervals(toDate(-MARGIN_MINUTES), toDate(weekEnd + MARGIN_MINUTES))
    .flatMap(([start, end]) =>
      splitLongInterval({ start: toMinuteOfWeek(start), end: toMinuteOfWeek(end) })
    );
  return range(DAYS_PER_WEEK).map(dayIndex =>
    serializeDayHours(
      intervals.filter(({ start }) => Math.floor(start / MINUTES_PER_DAY) === dayIndex)
    )
  );
}

/** The package rejects `8:30am-5pm`, where one end has no minutes, and finds `0:30` ambiguous. */
function padTimes(text: string): string {
  return text.replace(/(?<![\d:.])(\d{1,2})(?= ?[ap]\.?m\b)/gi, '$1:00').replace(/- ?0:/g, '-00:');
}

/** Returns null unless `text` states unambiguous weekly hours. Throws for a syntax error. */
function parseWeeklyHours(text: string): PlaceHours | null {
  const schedule = new OpeningHours(padTimes(text), null);
  const canonicalText = schedule.prettifyValue();
  if (!WEEKLY_SYNTAX_PATTERN.test(canonicalText)) return null;
  const warnings = schedule.getStructuredWarnings();
  if (warnings.some(({ type }) => AMBIGUITY_WARNINGS.includes(type))) return null;

  const hours = getWeeklyHours(schedule);
  // A week without any opening is either a mistake or a temporary closure.
  if (hours.every(dayHours => dayHours === '')) return null;
  return { hours, hoursNote: canonicalText.includes('PH') ? HOLIDAY_NOTE : '' };
}

/** Converts an `opening_hours` value. Hours that cannot be converted stay as text in the note. */
export const convertHours = memoize((text: string): PlaceHours => {
  const unknownHours = { hours: [], hoursNote: text };
  if (text === '') return unknownHours;
  try {
    return parseWeeklyHours(text) ?? unknownHours;
  } catch {
    return unknownHours;
  }
});
