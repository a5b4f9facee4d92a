import { create } from 'zustand';

import type { PlaceFilters } from '@/domain/places/search';

const NO_FILTERS: Required<PlaceFilters> = {
  category: null,
  isOpenNow: false,
  features: [],
  name: '',
};

export const usePlaceFilterStore = create(() => NO_FILTERS);

export function updatePlaceFilters(changes: PlaceFilters): void {
  usePlaceFilterStore.setState(changes);
}

/** Clears every filter except the category. */
export function resetPlaceFilters(category: PlaceFilters['category'] = null): void {
  usePlaceFilterStore.setState({ ...NO_FILTERS, category });
}
