import { zipWith } from 'es-toolkit';

import { type DraftSchedule, resolveOccurrences } from './schedule';
import type { EventTiming, PetEvent } from '../events/schemas';
import { DAY_MS, DAYS_PER_WEEK } from '../time/durations';

const WEEK_MS = DAYS_PER_WEEK * DAY_MS;

/** True when an edit of `event` also resubmits the later dates that were rejected with it. */
export function isRejectedWithSeries({ status, seriesId, reviewGroupId }: PetEvent): boolean {
  return status === 'rejected' && seriesId !== null && reviewGroupId !== null;
}

/**
 * Times each of `following`, which is sorted by start, as many weeks after `schedule` as it was
 * after `event`. Throws a `DraftError`.
 */
export function resolveFollowingTimings(
  event: PetEvent,
  following: PetEvent[],
  schedule: DraftSchedule,
  now: number
): { occurrence: PetEvent; timing: EventTiming }[] {
  // A clock change makes a week an hour longer or shorter.
  const weekIndexes = following.map(({ startAt }) =>
    Math.round((startAt - event.startAt) / WEEK_MS)
  );
  const timings = resolveOccurrences(schedule, Math.max(...weekIndexes) + 1, now).filter(
    (_timing, weekIndex) => weekIndexes.includes(weekIndex)
  );
  return zipWith(following, timings, (occurrence, timing) => ({ occurrence, timing }));
}
