import * as Location from 'expo-location';

import { MINUTE_MS } from '@/domain/time/durations';

import type { LocationAdapter, LocationPermission, Position } from './types';

/** Stands for an accuracy that the platform did not report. */
const UNKNOWN_ACCURACY_M = 10_000;

export function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    timestamp: Math.round(timestamp),
  };
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    const isApproximate =
      response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'granted';
  }
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

export const nativeLocation: LocationAdapter = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const recent = await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS });
    const options = { accuracy: Location.Accuracy.Balanced };
    return toPosition(recent ?? (await Location.getCurrentPositionAsync(options)));
  },
  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 5 },
      location => onPosition(toPosition(location))
    );
    return () => subscription.remove();
  },
};
