import { isEqual } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { haveSameItems } from '@/domain/core/have-same-items';
import type { PetEvent } from '@/domain/events/schemas';
import { getRegionBounds, type Region } from '@/domain/geo/bounds';
import { getTileIds, snapToTiles } from '@/domain/geo/tiles';
import {
  filterMapEvents,
  filterMapPlaces,
  includesEvents,
  includesPlaces,
  type MapFilters,
} from '@/domain/map/filters';
import { extendTileIds, getMapDetail, type MapDetail } from '@/domain/map/viewport';
import type { PlaceSummary } from '@/domain/places/schemas';

import { saveSnapshotEvents, saveSnapshotPlaces, useMapSnapshotStore } from './map-snapshot-store';
import { useAreaEvents } from './use-area-events';
import { useNow } from '../core/use-format-context';
import { useStableCallback } from '../core/use-stable-callback';
import { useStableValue } from '../core/use-stable-value';
import { useUnblockedItems } from '../members/use-hidden-users';
import { usePlaceTiles } from '../places/use-place-tiles';

/** The loaded items that match the filters. They can reach beyond the viewport. */
export interface MapContent {
  events: PetEvent[];
  places: PlaceSummary[];
  detail: MapDetail;
  hasAllEvents: boolean;
  isPending: boolean;
  error: Error | null;
  refetch: () => void;
}

const NO_TILE_IDS: string[] = [];
const SNAPSHOT_DELAY_MS = 500;

/** Calls `save` once `value` has settled, which keeps serialising out of the frame of a pan. */
function useDeferredSave<Value>(value: Value | null, save: (value: Value) => void): void {
  const saveValue = useStableCallback(save);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => saveValue(value), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveValue, value]);
}

function useLoadedTileIds(region: Region, isEnabled: boolean): string[] {
  const [loadedIds, setLoadedIds] = useState(NO_TILE_IDS);
  if (!isEnabled) return NO_TILE_IDS;
  const tileIds = extendTileIds(loadedIds, getTileIds(getRegionBounds(region)));
  if (tileIds !== loadedIds) setLoadedIds(tileIds);
  return tileIds;
}

export function useMapContent(region: Region, filters: MapFilters): MapContent {
  const now = useNow();
  const detail = getMapDetail(region);

  const hasPlaces = detail === 'places' && includesPlaces(filters);
  const tiles = usePlaceTiles(useLoadedTileIds(region, hasPlaces));
  const areTilesCurrent = hasPlaces && !tiles.isPending && !tiles.error;
  useDeferredSave(areTilesCurrent ? tiles.places : null, places =>
    saveSnapshotPlaces(places, region)
  );

  const { time, eventType } = filters;
  const hasEvents = detail !== 'nothing' && includesEvents(filters);
  const bounds = snapToTiles(getRegionBounds(region));
  const area = useStableValue(hasEvents ? { bounds, time, eventType } : null, isEqual);
  const query = useAreaEvents(area);
  const isLoadingEvents = hasEvents && (query.isPending || query.isPlaceholderData);
  const isFullResult = hasEvents && !time && !eventType && query.isSuccess && !isLoadingEvents;
  useDeferredSave(isFullResult ? query.data.events : null, events =>
    saveSnapshotEvents(events, region)
  );

  const snapshotEvents = useMapSnapshotStore(state => state.events);
  const loadedEvents = useUnblockedItems(query.data?.events ?? snapshotEvents, 'hostId');
  const events = useMemo(
    () => (hasEvents ? filterMapEvents(loadedEvents, filters, now) : []),
    [hasEvents, loadedEvents, filters, now]
  );
  const places = useMemo(
    () => filterMapPlaces(tiles.places, filters, now),
    [tiles.places, filters, now]
  );

  // The clock ticks each minute, which must not cluster the same items again.
  const stableEvents = useStableValue(events, haveSameItems);
  const stablePlaces = useStableValue(places, haveSameItems);
  const refetch = useStableCallback(() => {
    void tiles.refetch();
    if (hasEvents) void query.refetch();
  });
  const hasAllEvents = !hasEvents || (query.data?.isComplete ?? true);
  const isPending = tiles.isPending || isLoadingEvents;
  const error = tiles.error ?? query.error;

  return useMemo(
    () => ({
      events: stableEvents,
      places: stablePlaces,
      detail,
      hasAllEvents,
      isPending,
      error,
      refetch,
    }),
    [stableEvents, stablePlaces, detail, hasAllEvents, isPending, error, refetch]
  );
}
