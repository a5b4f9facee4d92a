import type { QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';

import { eventSchema, type PetEvent } from '@/domain/events/schemas';
import { coversArea, type EventArea, replaceAreaEvent } from '@/domain/map/event-area';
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

function updateCachedAreas(
  queryClient: QueryClient,
  eventId: string,
  event: PetEvent | null
): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: KEY_PREFIX })) {
    const [, , area] = queryKey as AreaKey;
    const state = queryClient.getQueryState<AreaEvents>(queryKey);
    if (!area || !state?.data) continue;
    const cachedEvent = state.data.events.find(({ id }) => id === eventId);
    const events = replaceAreaEvent(area, state.data.events, eventId, event);
    const currentEvent = events.find(({ id }) => id === eventId);
    if (isEqual(cachedEvent, currentEvent)) continue;

    queryClient.setQueryData(
      queryKey,
      { ...state.data, events },
      { updatedAt: state.dataUpdatedAt }
    );
    // Later occurrences can have left with this one. `setQueryData` also clears `isInvalidated`.
    if (state.isInvalidated || (cachedEvent?.seriesId && !currentEvent)) {
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }
}

/** Copies each event that another screen reads into the cached areas. Returns the unsubscriber. */
export function subscribeToEventReads(queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe(change => {
    if (change.type !== 'updated' || change.action.type !== 'success') return;
    const { queryKey, state } = change.query;
    const [collectionName, eventId] = queryKey;
    if (collectionName !== 'events' || queryKey.length !== 2) return;
    const event = eventSchema.nullable().safeParse(state.data);
    if (event.success) updateCachedAreas(queryClient, eventId, event.data);
  });
}
