import { useMemo } from 'react';

import type { Place } from '@/domain/places/schemas';

import { type CachedTile, useTileStore } from './tile-store';

function findCachedPlace(tiles: Map<string, CachedTile>, placeId: string): Place | null {
  for (const { places, fetchedAt } of tiles.values()) {
    const summary = places.find(({ id }) => id === placeId);
    if (!summary) continue;
    return {
      ...summary,
      externalId: '',
      address: '',
      hoursNote: '',
      phone: '',
      website: '',
      isRemoved: false,
      editedFields: [],
      cachedAt: fetchedAt,
    };
  }
  return null;
}

/** The place as far as a cached tile describes it: without an address, phone or website. */
export function useCachedPlace(placeId: string): Place | null {
  const tiles = useTileStore(state => state.tiles);
  return useMemo(() => findCachedPlace(tiles, placeId), [tiles, placeId]);
}
