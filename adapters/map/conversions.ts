import type { LatLng, Region as NativeRegion } from 'react-native-maps';

import type { Region } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';

/** At 360 the two edges are the same meridian, which Android reads as no span. */
const MAX_LNG_DELTA = 359;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Limits the span to the globe, because MapKit throws on a larger one. */
export function toNativeRegion(region: Region): NativeRegion {
  const degreesToPole = 90 - Math.abs(region.lat);
  return {
    ...toLatLng(region),
    latitudeDelta: Math.min(region.latDelta, 2 * degreesToPole),
    longitudeDelta: Math.min(region.lngDelta, MAX_LNG_DELTA),
  };
}

export function toRegion(region: NativeRegion): Region {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports a negative span across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}
