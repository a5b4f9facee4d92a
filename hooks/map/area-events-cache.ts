import type { QueryClient } from '@tanstack/react-query';

import { coversArea, type EventArea } from '@/domain/map/event-area';
import { MINUTE_MS } from '@/domain/time/durations';
import type { AreaEvents } from '@/services/area-events';

export const AREA_EVENTS_MAX_AGE_MS = 10 * MINUTE_MS;

const KEY_PREFIX = ['events', 'area'] as const;
type AreaKey = [...typeof KEY_PREFIX, EventArea | null];

export function getAreaKey(area: EventArea | null): AreaKey {
  return [...KEY_PREFIX, area];
}

/** A fresh cached area that holds every event of `area`, so that no read is needed; else `area`. */
export function findCoveringArea(queryClient: QueryClient, area: EventArea): EventArea {
  const freshResults = queryClient.getQueriesData<AreaEvents>({
    queryKey: KEY_PREFIX,
    predicate: query => !query.isStaleByTime(AREA_EVENTS_MAX_AGE_MS),
  });
  for (const [key, result] of freshResults) {
    const [, , cachedArea] = key as AreaKey;
    if (cachedArea && result?.isComplete && coversArea(cachedArea, area)) return cachedArea;
  }
  return area;
}
