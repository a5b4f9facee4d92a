import { skipToken, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import type { Neighbor } from '@/domain/neighbors/contracts';
import { HOUR_MS } from '@/domain/time/durations';
import { assertOnline } from '@/lib/query-client';
import { fetchNeighbors } from '@/services/neighbors';

import { getCacheOptions } from '../core/query-options';
import { useFirebase } from '../core/use-dependencies';
import type { List } from '../core/use-list';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useOwnSettings } from '../members/use-member';
import { useUserId } from '../session/session-store';

const NO_NEIGHBORS: Neighbor[] = [];

/** The server bounds the result, so the list has one page. */
export function useNeighbors(): List<Neighbor> {
  const firebase = useFirebase();
  const userId = useUserId();
  const settingsQuery = useOwnSettings();
  const settings = settingsQuery.data;
  const query = useQuery({
    queryKey: ['neighbors', userId, settings?.homeLat, settings?.homeLng],
    queryFn:
      userId && !settingsQuery.isPending
        ? async () => {
            assertOnline();
            return fetchNeighbors(firebase);
          }
        : skipToken,
    // A match costs many reads, and changes only when an event ends or a member moves.
    staleTime: HOUR_MS,
    ...getCacheOptions({ isPersisted: true }),
  });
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
