import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';

import type { City } from '@/domain/cities/catalog';
import { findNearestCity } from '@/domain/cities/nearest';
import { getRegionBounds, isInBounds, type Region } from '@/domain/geo/bounds';
import { getMapDetail } from '@/domain/map/viewport';

import { useStableValue } from '../core/use-stable-value';
import { useSearchStore } from '../location/search-store';

/** The searched city while it is in `region`, else the nearest one. Null for a wide view. */
export function useCityInView(region: Region): City | null {
  const searchedCity = useSearchStore(state => state.searchedCity);
  const city = useMemo(() => {
    if (getMapDetail(region) !== 'places') return null;
    return searchedCity && isInBounds(searchedCity, getRegionBounds(region))
      ? searchedCity
      : findNearestCity(region);
  }, [searchedCity, region]);
  return useStableValue(city, isEqual);
}
