import { useMemo } from 'react';

import { findNearestCity } from '@/domain/cities/nearest';
import type { Coordinates } from '@/domain/geo/coordinates';
import { t } from '@/locales/translate';

import { useDevicePosition } from './position-store';
import { useSearchStore } from './search-store';
import { useOwnProfile, useOwnSettings } from '../members/use-member';

export interface SearchCenter extends Coordinates {
  source: 'city' | 'device' | 'home' | 'lastView';
  /** The city's name, or "this area" far from any. */
  name: string;
}

function createCenter(
  source: SearchCenter['source'],
  { lat, lng }: Coordinates,
  name: string | undefined = findNearestCity({ lat, lng })?.name
): SearchCenter {
  return { source, lat, lng, name: name ?? t('location.thisArea') };
}

/** The centre that Map, Places and Guide share. Null means that the member must choose a city. */
export function useSearchCenter(): SearchCenter | null {
  const searchedCity = useSearchStore(state => state.searchedCity);
  const position = useDevicePosition();
  const settings = useOwnSettings().data;
  const homeCity = useOwnProfile().data?.homeCity;
  const hasCenter = Boolean(searchedCity ?? position ?? settings);
  const lastRegion = useSearchStore(state => (hasCenter ? null : state.lastRegion));

  return useMemo(() => {
    if (searchedCity) return createCenter('city', searchedCity, searchedCity.name);
    if (position) return createCenter('device', position);
    if (settings)
      return createCenter('home', { lat: settings.homeLat, lng: settings.homeLng }, homeCity);
    return lastRegion && createCenter('lastView', lastRegion);
  }, [searchedCity, position, settings, homeCity, lastRegion]);
}
