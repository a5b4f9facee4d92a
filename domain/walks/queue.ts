import { orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { type Walk, walkSchema } from './schemas';
import { getQualifyingDates, updateQualifyingDates } from './streak';
import type { ErrorReason } from '../core/errors';
import { isErrorReason } from '../core/validation';

/** The last state of a walk that the server does not have yet. */
export const walkChangeSchema = z.object({
  walk: walkSchema,
  isDeleted: z.boolean(),
  /** The server's version when the first change was queued; null for a new walk. */
  syncedWalk: walkSchema.nullable(),
  refusalReason: z.custom<ErrorReason>(isErrorReason).nullable().catch('unknown'),
});
export type WalkChange = z.infer<typeof walkChangeSchema>;

export interface JournalWalk extends Walk {
  /** Absent once the walk is synced. */
  change?: WalkChange;
}

/** A walk whose deletion the server refused stays visible. */
function isHiddenByChange({ isDeleted, refusalReason }: WalkChange): boolean {
  return isDeleted && refusalReason === null;
}

/** The journal as it will be after the sync, newest first. */
export function applyChanges(syncedWalks: Walk[], changes: WalkChange[]): JournalWalk[] {
  const queuedWalks = changes.map(change => ({ ...change.walk, change }));
  const walks: JournalWalk[] = uniqBy([...queuedWalks, ...syncedWalks], walk => walk.id);
  const visible = walks.filter(({ change }) => !change || !isHiddenByChange(change));
  return orderBy(visible, ['localDate', 'startedAt'], ['desc', 'desc']);
}

/** The dates that count towards the streak, with the queued changes applied. */
export function mergeQualifyingDates(
  syncedDates: string[],
  changes: WalkChange[],
  loadedWalks: Walk[]
): string[] {
  const dates = changes.reduce(
    (current, { walk, isDeleted, syncedWalk }) =>
      updateQualifyingDates(current, syncedWalk, isDeleted ? null : walk),
    syncedDates
  );
  // A committed change that is still queued is applied twice, which could drop another walk's date.
  return [...dates, ...getQualifyingDates(loadedWalks)];
}
