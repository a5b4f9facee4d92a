import { z } from 'zod';

import { type City, citySchema } from '@/domain/cities/catalog';
import { type Region, regionSchema } from '@/domain/geo/bounds';
import { createPersistedStore } from '@/lib/persisted-store';

const MAX_RECENT_CITY_COUNT = 5;

export const useSearchStore = createPersistedStore({
  name: 'search',
  version: 1,
  schema: z.object({
    // A searched city lasts until the app closes; the next start begins at the device.
    searchedCity: z.unknown().transform((): City | null => null),
    recentCities: z.array(citySchema),
    lastRegion: regionSchema.nullable(),
  }),
  initialState: { searchedCity: null, recentCities: [], lastRegion: null },
});

export function selectCity(city: City): void {
  useSearchStore.setState(({ recentCities }) => {
    const otherCities = recentCities.filter(({ lat, lng }) => lat !== city.lat || lng !== city.lng);
    return {
      searchedCity: { ...city },
      recentCities: [city, ...otherCities].slice(0, MAX_RECENT_CITY_COUNT),
    };
  });
}

export function clearSearchedCity(): void {
  useSearchStore.setState({ searchedCity: null });
}

export function saveLastRegion(lastRegion: Region): void {
  useSearchStore.setState({ lastRegion });
}
