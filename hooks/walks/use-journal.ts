import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';
import { toLocalDate, toLocalTime } from '@/domain/time/local-time';
import { applyChanges, type JournalWalk, mergeQualifyingDates } from '@/domain/walks/queue';
import type { Walk } from '@/domain/walks/schemas';
import { computeStreakFromDates, type Streak } from '@/domain/walks/streak';
import { coversRecentWeeks, getWeekStart } from '@/domain/walks/weeks';
import { getWalkSource, getWalksSource, getWalkSummarySource } from '@/services/walks';

import { useWalkChanges } from './queue-store';
import { readRoute } from './route-storage';
import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { useFormatContext } from '../core/use-format-context';
import { type List, useList } from '../core/use-list';
import { useUserId } from '../session/session-store';

export interface Journal {
  /** Synced and queued walks together, newest first. */
  walks: List<JournalWalk>;
  /** Null until the summary has been read once on this device. */
  streak: Streak | null;
  qualifyingDates: Set<string>;
  todayEpochDay: number;
  currentWeekStart: number;
  /** Every walk of the chart's weeks has loaded. */
  hasRecentWeeks: boolean;
}

/** Only the tab passes `isLive`, since each new listener reads the loaded pages again. */
export function useJournal({ isLive = false } = {}): Journal {
  const firebase = useFirebase();
  const userId = useUserId();
  const { now, timeZone, firstWeekdayIndex } = useFormatContext();
  const changes = useWalkChanges(userId);
  const options = { isLive, isPersisted: true };
  const list = useList(userId ? getWalksSource(firebase, userId) : null, options);
  const { data: summary, refetch: refetchSummary } = useDocument(
    userId ? getWalkSummarySource(firebase, userId) : null,
    options
  );

  const todayEpochDay = toLocalTime(now, timeZone).epochDay;
  const currentWeekStart = getWeekStart(todayEpochDay, firstWeekdayIndex);
  const needsNextPage = list.hasNextPage && !coversRecentWeeks(list.items, currentWeekStart);
  useEffect(() => {
    if (needsNextPage && !list.error) list.fetchNextPage();
  }, [needsNextPage, list]);

  const items = useMemo(() => applyChanges(list.items, changes), [list.items, changes]);
  const qualifyingDates = useMemo(
    () => new Set(mergeQualifyingDates(summary?.qualifyingDates ?? [], changes, items)),
    [summary, changes, items]
  );
  const streak = useMemo(
    () => computeStreakFromDates([...qualifyingDates], toLocalDate(todayEpochDay)),
    [qualifyingDates, todayEpochDay]
  );

  return {
    walks: { ...list, items, refetch: () => Promise.all([list.refetch(), refetchSummary()]) },
    streak: summary === undefined ? null : streak,
    qualifyingDates,
    todayEpochDay,
    currentWeekStart,
    hasRecentWeeks: !list.isPending && !needsNextPage,
  };
}

interface WalkLookup {
  /** Undefined until it has loaded, and null for a missing walk. */
  walk: JournalWalk | null | undefined;
  error: Error | null;
  refetch: () => void;
}

/** A walk outside the loaded pages, reached by a link, is read on its own. */
export function useWalk(walkId: string): WalkLookup {
  const firebase = useFirebase();
  const userId = useUserId();
  const listed = useJournal().walks.items.find(walk => walk.id === walkId);
  const isQueued = useWalkChanges(userId).some(change => change.walk.id === walkId);
  const { data, error, refetch } = useDocument(
    userId && !listed && !isQueued ? getWalkSource(firebase, userId, walkId) : null
  );
  return { walk: listed ?? (isQueued ? null : data), error, refetch: () => void refetch() };
}

/** Undefined while it is being read, and empty when this device has no route for the walk. */
export function useWalkRoute({ id, userId }: Walk): Coordinates[] | undefined {
  const { data, isError } = useQuery({
    queryKey: ['walkRoutes', userId, id],
    queryFn: () => readRoute({ id, userId }),
  });
  return isError ? [] : data;
}
