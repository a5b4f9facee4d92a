import { useQuery } from '@tanstack/react-query';

import type { CheckIn } from '@/domain/check-ins/schemas';
import { assertOnline } from '@/lib/query-client';
import { fetchRecentCheckInCount, getCheckInsSource } from '@/services/check-ins';

import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';
import { useUserId } from '../session/session-store';

export function useOwnCheckIns(): List<CheckIn> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useList(userId ? getCheckInsSource(firebase, userId) : null);
}

/** Undefined until it has loaded. */
export function useRecentCheckInCount(placeId: string): number | undefined {
  const firebase = useFirebase();
  return useQuery({
    queryKey: ['places', placeId, 'recentCheckInCount'],
    queryFn: () => {
      assertOnline();
      return fetchRecentCheckInCount(firebase, placeId);
    },
  }).data;
}
