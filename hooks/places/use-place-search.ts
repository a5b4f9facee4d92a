import { takeWhile } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { getBoundsAround } from '@/domain/geo/bounds';
import { getTileId, getTileIds } from '@/domain/geo/tiles';
import type { PlaceSummary } from '@/domain/places/schemas';
import {
  filterMatches,
  findNearbyPlaces,
  PLACE_PAGE_SIZE,
  type PlaceFilters,
} from '@/domain/places/search';

import { useTileStore } from './tile-store';
import { useCachedPlaces, usePlaceTiles } from './use-place-tiles';
import { useNow } from '../core/use-format-context';
import type { List } from '../core/use-list';
import type { SearchCenter } from '../location/use-search-center';

export interface PlaceSearchResults extends List<PlaceSummary> {
  /** Changes when a new search starts at its first page. */
  searchKey: string;
}

function useTileIdsAround(center: SearchCenter, radiusM: number): string[] {
  return useMemo(() => getTileIds(getBoundsAround(center, radiusM)), [center, radiusM]);
}

/**
 * Reads the tile at `center`, and then the tiles out to the first known match after the visible
 * pages. No unread tile can hold a nearer place, so the order is exact after two requests.
 */
export function usePlaceSearch(
  center: SearchCenter,
  radiusM: number,
  filters: PlaceFilters
): PlaceSearchResults {
  const now = useNow();
  const searchKey = JSON.stringify([center.name, filters]);
  const [paging, setPaging] = useState({ searchKey, visibleCount: PLACE_PAGE_SIZE });
  if (paging.searchKey !== searchKey) setPaging({ searchKey, visibleCount: PLACE_PAGE_SIZE });
  const { visibleCount } = paging;

  const places = useCachedPlaces(useTileIdsAround(center, radiusM));
  const nearbyPlaces = useMemo(
    () => findNearbyPlaces(places, center, radiusM),
    [places, center, radiusM]
  );
  const matches = useMemo(
    () => filterMatches(nearbyPlaces, filters, now),
    [nearbyPlaces, filters, now]
  );

  const tiles = useTileStore(state => state.tiles);
  const nextMatch = matches[visibleCount];
  const readRadiusM = tiles.has(getTileId(center)) ? (nextMatch?.distanceM ?? radiusM) : 0;
  const { isPending, error, refetch } = usePlaceTiles(useTileIdsAround(center, readRadiusM));

  function isCachedWithin(distanceM: number): boolean {
    return getTileIds(getBoundsAround(center, distanceM)).every(tileId => tiles.has(tileId));
  }
  // While tiles load, a match is listed only if none of them can hold a nearer one.
  const visibleMatches = takeWhile(
    matches.slice(0, visibleCount),
    match => !isPending || isCachedWithin(match.distanceM)
  );

  return {
    searchKey,
    items: visibleMatches.map(match => match.place),
    isPending,
    error,
    hasNextPage: nextMatch !== undefined,
    isFetchingNextPage: isPending && visibleMatches.length > 0,
    fetchNextPage: () => {
      if (nextMatch && !isPending)
        setPaging({ searchKey, visibleCount: visibleCount + PLACE_PAGE_SIZE });
    },
    refetch,
  };
}
