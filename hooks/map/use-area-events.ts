import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { EventArea } from '@/domain/map/event-area';
import { assertOnline, ERROR_REFETCH_INTERVAL_MS } from '@/lib/query-client';
import { type AreaEvents, fetchAreaEvents } from '@/services/area-events';

import {
  AREA_EVENTS_MAX_AGE_MS,
  findCoveringArea,
  getAreaKey,
  subscribeToEventReads,
} from './area-events-cache';
import { useAdapters, useFirebase } from '../core/use-dependencies';

/** The result can hold more than `requestedArea` asks for, so filter it. Memoize the area. */
export function useAreaEvents(requestedArea: EventArea | null): UseQueryResult<AreaEvents> {
  const firebase = useFirebase();
  const { clock } = useAdapters();
  const queryClient = useQueryClient();
  useEffect(() => subscribeToEventReads(queryClient), [queryClient]);
  const area = useMemo(
    () => requestedArea && findCoveringArea(queryClient, requestedArea),
    [queryClient, requestedArea]
  );

  return useQuery({
    queryKey: getAreaKey(area),
    queryFn: area
      ? async () => {
          assertOnline();
          return fetchAreaEvents(firebase, area, clock.getNow());
        }
      : skipToken,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: AREA_EVENTS_MAX_AGE_MS,
    gcTime: AREA_EVENTS_MAX_AGE_MS,
    refetchInterval: query =>
      query.state.error ? ERROR_REFETCH_INTERVAL_MS : AREA_EVENTS_MAX_AGE_MS,
    meta: { isPublic: true },
  });
}
