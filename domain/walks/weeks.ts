import { groupBy, range, sumBy } from 'es-toolkit';

import type { Walk } from './schemas';
import { DAYS_PER_WEEK } from '../time/durations';
import { getWeekdayIndex, toEpochDay } from '../time/local-time';

const RECENT_WEEK_COUNT = 6;
/** One page covers the chart's weeks at one walk a day, and two pages at two. */
export const WALK_PAGE_SIZE = 45;

export interface WalkWeek<Item extends Walk = Walk> {
  firstEpochDay: number;
  walks: Item[];
  durationSec: number;
  distanceM: number;
}

/** `firstWeekdayIndex` is 0 for Monday and 6 for Sunday. */
export function getWeekStart(epochDay: number, firstWeekdayIndex: number): number {
  const dayIndex = (getWeekdayIndex(epochDay) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return epochDay - dayIndex;
}

function createWeek<Item extends Walk>(firstEpochDay: number, walks: Item[]): WalkWeek<Item> {
  return {
    firstEpochDay,
    walks,
    durationSec: sumBy(walks, walk => walk.durationSec),
    distanceM: sumBy(walks, walk => walk.distanceM),
  };
}

/** The weeks that have walks, newest first. */
export function groupByWeek<Item extends Walk>(
  walks: Item[],
  firstWeekdayIndex: number
): WalkWeek<Item>[] {
  const groups = groupBy(walks, walk =>
    getWeekStart(toEpochDay(walk.localDate), firstWeekdayIndex)
  );
  return Object.entries(groups)
    .map(([firstEpochDay, weekWalks]) => createWeek(Number(firstEpochDay), weekWalks))
    .sort((first, second) => second.firstEpochDay - first.firstEpochDay);
}

function getRecentWeeksStart(currentWeekStart: number): number {
  return currentWeekStart - (RECENT_WEEK_COUNT - 1) * DAYS_PER_WEEK;
}

/** The chart's weeks, oldest first, empty ones included. */
export function getRecentWeeks(weeks: WalkWeek[], currentWeekStart: number): WalkWeek[] {
  return range(RECENT_WEEK_COUNT).map(index => {
    const firstEpochDay = getRecentWeeksStart(currentWeekStart) + index * DAYS_PER_WEEK;
    const week = weeks.find(candidate => candidate.firstEpochDay === firstEpochDay);
    return week ?? createWeek(firstEpochDay, []);
  });
}

/** Whether the pages in `loadedWalks`, newest first, reach back past the chart's first week. */
export function coversRecentWeeks(loadedWalks: Walk[], currentWeekStart: number): boolean {
  const oldest = loadedWalks.at(-1);
  return !!oldest && toEpochDay(oldest.localDate) < getRecentWeeksStart(currentWeekStart);
}
