import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import type { Neighbor } from '@/domain/neighbors/contracts';
import { HOUR_MS } from '@/domain/time/durations';
import { assertOnline } from '@/lib/query-client';
import { fetchNeighbors } from '@/services/neighbors';

import { getCacheOptions } from '../core/query-options';
import { useFirebase } from '../core/use-dependencies';
import type { List } from '../core/use-list';
import { useEventCounts } from '../events/use-event-counts';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useOwnSettings } from '../members/use-member';
import { useUserId } from '../session/session-store';

const NO_NEIGHBORS: Neighbor[] = [];

/** Marks the neighbours as out of date when the member has attended another event. */
function useInvalidationOnAttendance(): void {
  const queryClient = useQueryClient();
  const { attended } = useEventCounts();
  const previousRef = useRef(attended);
  useEffect(() => {
    if (previousRef.current !== null && previousRef.current !== attended) {
      void queryClient.invalidateQueries({ queryKey: ['neighbors'] });
    }
    previousRef.current = attended;
  }, [queryClient, attended]);
}

/** One page of at most `maxCount`, from the latest event backwards. */
export function useNeighbors(maxCount: number): List<Neighbor> {
  const firebase = useFirebase();
  const userId = useUserId();
  const settingsQuery = useOwnSettings();
  const settings = settingsQuery.data;
  const query = useQuery({
    queryKey: ['neighbors', userId, settings?.homeLat, settings?.homeLng, maxCount],
    queryFn:
      userId && !settingsQuery.isPending
        ? async () => {
            assertOnline();
            return fetchNeighbors(firebase, maxCount);
          }
        : skipToken,
    // A match costs many reads, and changes only when an event ends or a member moves.
    staleTime: HOUR_MS,
    ...getCacheOptions({ isPersisted: true }),
  });
  useInvalidationOnAttendance();
  const items = useUnblockedItems(query.data ?? NO_NEIGHBORS, 'userId');
  return {
    items,
    isPending: query.isPending,
    error: query.error,
    refetch: query.refetch,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: noop,
  };
}
