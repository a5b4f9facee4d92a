import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import { eventSchema, type PetEvent } from '@/domain/events/schemas';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getTileId } from '@/domain/geo/tiles';
import { sortByProximity } from '@/domain/map/viewport';
import { type PlaceSummary, placeSummarySchema } from '@/domain/places/schemas';
import { createPersistedStore } from '@/lib/persisted-store';

import { storeTiles } from '../places/tile-store';

// Together these stay under 1 MB; Android cannot read a stored value above about 2 MB.
const MAX_EVENT_COUNT = 150;
const MAX_PLACE_COUNT = 800;

/** The pins of the last view, which show at the next start before any request answers. */
export const useMapSnapshotStore = createPersistedStore({
  name: 'mapSnapshot',
  version: 1,
  schema: z.object({ events: z.array(eventSchema), places: z.array(placeSummarySchema) }),
  initialState: { events: [], places: [] },
});

export function saveSnapshotEvents(events: PetEvent[], center: Coordinates): void {
  useMapSnapshotStore.setState({
    events: sortByProximity(events, center).slice(0, MAX_EVENT_COUNT),
  });
}

export function saveSnapshotPlaces(places: PlaceSummary[], center: Coordinates): void {
  useMapSnapshotStore.setState({
    places: sortByProximity(places, center).slice(0, MAX_PLACE_COUNT),
  });
}

/** Puts the stored places into the tile cache as expired tiles, which are shown and read again. */
export async function restoreMapSnapshot(): Promise<void> {
  await useMapSnapshotStore.persist.rehydrate();
  const placesByTileId = groupBy(useMapSnapshotStore.getState().places, getTileId);
  storeTiles(Object.entries(placesByTileId).map(([id, places]) => [id, { places, fetchedAt: 0 }]));
}
