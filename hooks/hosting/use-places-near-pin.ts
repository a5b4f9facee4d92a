import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { getBoundsAround } from '@/domain/geo/bounds';
import { type Coordinates, getDistanceM } from '@/domain/geo/coordinates';
import { getTileIds } from '@/domain/geo/tiles';
import type { PlaceSummary } from '@/domain/places/schemas';

import { usePlaceTiles } from '../places/use-place-tiles';

const SEARCH_RADIUS_M = 1200;
const MAX_PLACE_COUNT = 30;
const SELECTION_RADIUS_M = 25;

/** Tiles narrow towards the poles, where a radius would span thousands of them. */
const MAX_LATITUDE = 80;

interface PlacesNearPin {
  /** Ordered by id, since native markers need a stable order. */
  places: PlaceSummary[];
  placeUnderPin: PlaceSummary | null;
}

/** Landmarks for the pin picker. A failed read leaves the map without them. */
export function usePlacesNearPin(pin: Coordinates | null): PlacesNearPin {
  const tileIds = useMemo(
    () =>
      pin && Math.abs(pin.lat) < MAX_LATITUDE
        ? getTileIds(getBoundsAround(pin, SEARCH_RADIUS_M))
        : [],
    [pin]
  );
  const { places } = usePlaceTiles(tileIds);

  return useMemo(() => {
    if (!pin) return { places: [], placeUnderPin: null };
    const entries = places.map(place => ({ place, distanceM: getDistanceM(pin, place) }));
    const nearest = sortBy(entries, ['distanceM']).slice(0, MAX_PLACE_COUNT);
    return {
      places: sortBy(
        nearest.map(entry => entry.place),
        ['id']
      ),
      placeUnderPin: nearest.find(entry => entry.distanceM <= SELECTION_RADIUS_M)?.place ?? null,
    };
  }, [pin, places]);
}
