import { uniq } from 'es-toolkit';

import type { Walk } from './schemas';
import { toEpochDay } from '../time/local-time';

const MIN_STREAK_WALK_SEC = 300;
/** Time zones differ by up to 26 hours, so a walk's date can be this far ahead of the viewer's. */
const MAX_DAYS_AHEAD = 2;

type DatedWalk = Pick<Walk, 'localDate' | 'durationSec'>;

export interface Streak {
  currentDayCount: number;
  bestDayCount: number;
}

export function isQualifyingWalk({ durationSec }: DatedWalk): boolean {
  return durationSec >= MIN_STREAK_WALK_SEC;
}

export function getQualifyingDates(walks: DatedWalk[]): string[] {
  return walks.filter(isQualifyingWalk).map(walk => walk.localDate);
}

/** `qualifyingDates` after a walk changes from `before` to `after`; null is a missing walk. */
export function updateQualifyingDates(
  qualifyingDates: string[],
  before: DatedWalk | null,
  after: DatedWalk | null
): string[] {
  const removedIndex =
    before && isQualifyingWalk(before) ? qualifyingDates.indexOf(before.localDate) : -1;
  const remaining = qualifyingDates.filter((_date, index) => index !== removedIndex);
  return [...remaining, ...getQualifyingDates(after ? [after] : [])].sort();
}

export function computeStreakFromDates(qualifyingDates: string[], today: string): Streak {
  const todayEpochDay = toEpochDay(today);
  const epochDays = uniq(qualifyingDates)
    .map(toEpochDay)
    .sort((first, second) => first - second);

  const streak = { currentDayCount: 0, bestDayCount: 0 };
  let dayCount = 0;
  epochDays.forEach((epochDay, index) => {
    dayCount = epochDays[index - 1] === epochDay - 1 ? dayCount + 1 : 1;
    streak.bestDayCount = Math.max(streak.bestDayCount, dayCount);
    if (epochDay >= todayEpochDay - 1 && epochDay <= todayEpochDay + MAX_DAYS_AHEAD) {
      streak.currentDayCount = Math.max(streak.currentDayCount, dayCount);
    }
  });
  return streak;
}

/** Dates are `YYYY-MM-DD`. A streak that reaches yesterday is still current. */
export function computeStreak(walks: DatedWalk[], today: string): Streak {
  return computeStreakFromDates(getQualifyingDates(walks), today);
}
