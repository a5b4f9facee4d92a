import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { PlaceSummary } from '@/domain/places/schemas';
import { assertOnline } from '@/lib/query-client';

import { expireTiles, getExpiredTileIds, loadTiles, useTileStore } from './tile-store';
import { useFirebase } from '../core/use-dependencies';
import { useNow } from '../core/use-format-context';

export interface PlaceTiles {
  /** The places of the requested tiles, as far as they are cached. */
  places: PlaceSummary[];
  /** Some tile has never been read, and no request has failed. */
  isPending: boolean;
  /** With places, it means that they may be out of date. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The places of those of `tileIds` that are cached. It reads nothing. Memoize the array. */
export function useCachedPlaces(tileIds: string[]): PlaceSummary[] {
  const tiles = useTileStore(state => state.tiles);
  return useMemo(() => tileIds.flatMap(id => tiles.get(id)?.places ?? []), [tileIds, tiles]);
}

/** Reads `tileIds` while the screen has focus. Memoize the array. */
export function usePlaceTiles(tileIds: string[]): PlaceTiles {
  const firebase = useFirebase();
  const now = useNow();
  const tiles = useTileStore(state => state.tiles);
  const expiredIds = getExpiredTileIds(tiles, tileIds, now);

  const query = useQuery({
    queryKey: ['placeTiles', expiredIds.join()],
    queryFn: async () => {
      assertOnline();
      await loadTiles(firebase, expiredIds, now);
      return null;
    },
    enabled: useIsFocused() && expiredIds.length > 0,
    staleTime: 0,
    gcTime: 0,
    meta: { isPublic: true },
  });

  return {
    places: useCachedPlaces(tileIds),
    isPending: !query.error && tileIds.some(tileId => !tiles.has(tileId)),
    error: query.error,
    refetch: async () => (query.error ? query.refetch() : expireTiles(tileIds)),
  };
}
