import { sortBy, uniqBy } from 'es-toolkit';

import type { EventType, PetEvent } from '../events/schemas';
import {
  hasEventEnded,
  matchesTimeFilter,
  PAST_PIN_DURATION_MS,
  type TimeFilter,
} from '../events/time-filter';
import { createOpenChecker } from '../places/opening-hours';
import type { PlaceCategory, PlaceSummary } from '../places/schemas';

/** At most one of `eventType` and `category` is set; neither means the kind All. */
export interface MapFilters {
  time: TimeFilter | null;
  eventType: EventType | null;
  category: PlaceCategory | null;
}

export const NO_FILTERS: MapFilters = { time: null, eventType: null, category: null };

export function includesEvents({ category }: MapFilters): boolean {
  return category === null;
}

export function includesPlaces({ time, eventType, category }: MapFilters): boolean {
  return category !== null || (eventType === null && (time === null || time === 'now'));
}

/** Soonest first with ended events last, and one occurrence of each series. */
export function filterMapEvents(events: PetEvent[], filters: MapFilters, now: number): PetEvent[] {
  if (!includesEvents(filters)) return [];
  const { time, eventType } = filters;
  const matches = events.filter(
    event =>
      (eventType === null || event.type === eventType) &&
      (time ? matchesTimeFilter(event, time, now) : now < event.endAt + PAST_PIN_DURATION_MS)
  );
  const sorted = sortBy(matches, [event => Number(hasEventEnded(event, now)), 'startAt']);
  // An occurrence that was moved elsewhere keeps its own pin.
  return uniqBy(sorted, ({ id, seriesId, lat, lng }) =>
    seriesId ? `${seriesId},${lat},${lng}` : id
  );
}

export function filterMapPlaces(
  places: PlaceSummary[],
  filters: MapFilters,
  now: number
): PlaceSummary[] {
  if (!includesPlaces(filters)) return [];
  const { time, category } = filters;
  const isOpen = createOpenChecker(now);
  return places.filter(
    place => (category === null || place.category === category) && (time !== 'now' || isOpen(place))
  );
}
