import { useDeferredValue, useMemo, useState } from 'react';

import { getBoundsAround } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getTileIds } from '@/domain/geo/tiles';
import type { PlaceSummary } from '@/domain/places/schemas';
import { type PlaceFilters, searchPlaces } from '@/domain/places/search';

import { usePlaceTiles } from './use-place-tiles';
import { useNow } from '../core/use-format-context';
import type { List } from '../core/use-list';

const PAGE_SIZE = 20;

export interface PlaceSearchResults extends List<PlaceSummary> {
  /** The number of matches on all pages. */
  totalCount: number;
}

/** Reads the tiles around `center`. Filters and further pages then cost no reads. */
export function usePlaceSearch(
  center: Coordinates,
  radiusM: number,
  filters: PlaceFilters
): PlaceSearchResults {
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const deferredFilters = useDeferredValue(filters);
  const tileIds = useMemo(() => getTileIds(getBoundsAround(center, radiusM)), [center, radiusM]);
  const { places, isPending, error, refetch } = usePlaceTiles(tileIds);

  const matches = useMemo(
    () => searchPlaces(places, { ...deferredFilters, center, radiusM }, now),
    [places, deferredFilters, center, radiusM, now]
  );
  const hasNextPage = matches.length > visibleCount;

  return {
    items: matches.slice(0, visibleCount).map(match => match.place),
    totalCount: matches.length,
    isPending,
    error,
    hasNextPage,
    isFetchingNextPage: isPending && matches.length > 0,
    fetchNextPage: () => {
      if (hasNextPage) setVisibleCount(visibleCount + PAGE_SIZE);
    },
    refetch,
  };
}
