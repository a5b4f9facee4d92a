import { router } from 'expo-router';

import { resetPlaceFilters } from '../places/filter-store';

/** Opens the Places tab, which needs neither an account nor, for cached tiles, a connection. */
export function showNearbyVets(): void {
  resetPlaceFilters('vet');
  router.navigate('/places');
}
