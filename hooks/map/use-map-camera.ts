import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapHandle } from '@/adapters/map/types';
import { getRegionAround, getRegionBounds, isInBounds, type Region } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getMapDetail } from '@/domain/map/viewport';

import { useStableCallback } from '../core/use-stable-callback';
import { useDevicePosition, useIsLocating } from '../location/position-store';
import { clearSearchedCity, saveLastRegion, useSearchStore } from '../location/search-store';
import { useRequestLocation } from '../location/use-request-location';
import { type SearchCenter, useSearchCenter } from '../location/use-search-center';
import { expireEmptyTiles } from '../places/tile-store';

const NEARBY_RADIUS_M = 1300;
const CITY_RADIUS_M = 3500;
const ZOOM_OUT_FACTOR = 5;
const WORLD_REGION: Region = { lat: 25, lng: -40, latDelta: 100, lngDelta: 100 };

export interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: Region;
  region: Region;
  /** There is no centre and none is on its way, so the member must choose one. */
  needsCenter: boolean;
  handleRegionChange: (region: Region) => void;
  moveTo: (region: Region) => void;
  recenter: () => void;
  zoomOut: () => void;
}

/** Starts at the last view, and moves when the shared search centre changes. */
export function useMapCamera(): MapCamera {
  const mapRef = useRef<MapHandle>(null);
  const { width, height } = useWindowDimensions();
  const requestLocation = useRequestLocation();
  const searchedCity = useSearchStore(state => state.searchedCity);
  const center = useSearchCenter();
  const position = useDevicePosition();
  const isLocating = useIsLocating();

  function getViewport(point: Coordinates, source: SearchCenter['source']): Region {
    const square = getRegionAround(point, source === 'city' ? CITY_RADIUS_M : NEARBY_RADIUS_M);
    return { ...square, latDelta: (square.latDelta * height) / width };
  }

  const [initialRegion] = useState(
    () =>
      useSearchStore.getState().lastRegion ??
      (center ? getViewport(center, center.source) : WORLD_REGION)
  );
  const [region, setRegion] = useState(initialRegion);

  const moveTo = useCallback((target: Region) => mapRef.current?.animateToRegion(target), []);

  const showCenter = useStableCallback(() => {
    if (!center || center.source === 'lastView') return;
    const isAlreadyShown =
      center.source !== 'city' &&
      region.latDelta < 1 &&
      isInBounds(center, getRegionBounds(region));
    if (!isAlreadyShown) moveTo(getViewport(center, center.source));
  });
  // The home is a fallback, so the map waits for the device before moving there.
  const followedSource = center?.source === 'home' && isLocating ? null : center?.source;
  // The name changes when the device travels to another city.
  const centerName = center?.name;
  useEffect(() => {
    if (followedSource) showCenter();
  }, [followedSource, searchedCity, centerName, showCenter]);

  const recenter = useStableCallback(() => {
    if (position) moveTo(getViewport(position, 'device'));
    clearSearchedCity();
    expireEmptyTiles();
    void requestLocation();
  });
  const zoomOut = useStableCallback(() =>
    moveTo({
      ...region,
      latDelta: region.latDelta * ZOOM_OUT_FACTOR,
      lngDelta: region.lngDelta * ZOOM_OUT_FACTOR,
    })
  );

  return {
    mapRef,
    initialRegion,
    region,
    needsCenter: !center && !isLocating,
    moveTo,
    handleRegionChange(newRegion) {
      setRegion(newRegion);
      if (getMapDetail(newRegion) !== 'nothing') saveLastRegion(newRegion);
    },
    recenter,
    zoomOut,
  };
}
