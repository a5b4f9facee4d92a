import { noop } from 'es-toolkit';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/domain/time/durations';

import type { LocationAdapter, LocationPermission, Position } from './types';

/** Replaces an unknown accuracy, which iOS reports as negative and Android as 0. */
const UNKNOWN_ACCURACY_M = 10_000;

// Android's settings dialog pauses the app, and the return to the foreground reads the position
// again, so a request that showed the dialog would reopen it after each refusal.
const WITHOUT_DIALOG = { mayShowUserSettingsDialog: false };

export function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy && coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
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

/** Android keeps the permission granted while location is off for the device; iOS denies it. */
async function isLocationServiceOff(): Promise<boolean> {
  return Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
}

async function getPermission(): Promise<LocationPermission> {
  const response = await Location.getForegroundPermissionsAsync();
  return response.granted && (await isLocationServiceOff()) ? 'denied' : toPermission(response);
}

async function requestPermission(): Promise<LocationPermission> {
  const response = await Location.requestForegroundPermissionsAsync();
  if (!response.granted || !(await isLocationServiceOff())) return toPermission(response);
  // A refused dialog rejects, and `getPermission` then reports `denied`.
  await Location.enableNetworkProviderAsync().catch(noop);
  return getPermission();
}

export const nativeLocation: LocationAdapter = {
  getPermission,
  requestPermission,
  async getPosition() {
    const recent = await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS });
    const options = { accuracy: Location.Accuracy.Balanced, ...WITHOUT_DIALOG };
    return toPosition(recent ?? (await Location.getCurrentPositionAsync(options)));
  },
  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 5, ...WITHOUT_DIALOG },
      location => onPosition(toPosition(location))
    );
    return () => subscription.remove();
  },
};
