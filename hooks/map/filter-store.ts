import { create } from 'zustand';

import type { EventType } from '@/domain/events/schemas';
import type { TimeFilter } from '@/domain/events/time-filter';
import { type MapFilters, NO_FILTERS } from '@/domain/map/filters';
import type { PlaceCategory } from '@/domain/places/schemas';

export const useMapFilterStore = create<MapFilters>(() => NO_FILTERS);

export function toggleTimeFilter(time: TimeFilter): void {
  useMapFilterStore.setState(filters => ({ time: filters.time === time ? null : time }));
}

export function toggleEventType(eventType: EventType): void {
  useMapFilterStore.setState(filters => ({
    eventType: filters.eventType === eventType ? null : eventType,
    category: null,
  }));
}

/** Of the time filters only Now applies to places, so any other is cleared. */
export function toggleCategory(category: PlaceCategory): void {
  useMapFilterStore.setState(filters => ({
    time: filters.time === 'now' ? 'now' : null,
    eventType: null,
    category: filters.category === category ? null : category,
  }));
}

export function clearKindFilter(): void {
  useMapFilterStore.setState({ eventType: null, category: null });
}

export function clearMapFilters(): void {
  useMapFilterStore.setState(NO_FILTERS);
}
