import { QueryClient } from '@tanstack/react-query';

import { buildEvent } from '@/dev/builders';

import { getAreaKey, subscribeToEventReads } from './area-events-cache';

const BOUNDS = { south: 41, north: 42, west: -88, east: -87 };
const AREA_KEY = getAreaKey({ bounds: BOUNDS, time: null, eventType: null });
const EVENT = buildEvent({ lat: 41.5, lng: -87.5 });

function readEventWithCachedArea(cachedEvents, event) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(AREA_KEY, { events: cachedEvents, isComplete: true }, { updatedAt: 1 });
  subscribeToEventReads(queryClient);
  queryClient.setQueryData(['events', EVENT.id], event);
  return queryClient.getQueryState(AREA_KEY);
}

it.each([
  ['cancelled', { ...EVENT, status: 'cancelled' }],
  ['hidden', { ...EVENT, isHidden: true }],
  ['outside the area', { ...EVENT, lat: 50 }],
  ['unreadable', null],
])('removes an event that is now %s', (_description, event) => {
  expect(readEventWithCachedArea([EVENT], event).data.events).toEqual([]);
});

it('updates the count of a cached event', () => {
  const event = { ...EVENT, goingCount: 7 };

  expect(readEventWithCachedArea([EVENT], event).data.events).toEqual([event]);
});

it('adds an event that went live after the area was read', () => {
  expect(readEventWithCachedArea([], EVENT).data.events).toEqual([EVENT]);
});

it('does not extend the lifetime of the area', () => {
  expect(readEventWithCachedArea([], EVENT).dataUpdatedAt).toBe(1);
});

it('invalidates the area when an occurrence of a series leaves it', () => {
  expect(readEventWithCachedArea([{ ...EVENT, seriesId: 's1' }], null).isInvalidated).toBe(true);
});
