import type { Coordinates } from '@/domain/geo/coordinates';

export interface Position extends Coordinates {
  accuracyM: number;
  timestamp: number;
}

/**
 * `denied` can be asked again, and includes an Android device with location switched off. `blocked`
 * can only be changed in the system settings.
 */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked';

export interface LocationAdapter {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Can stay pending without end, so callers add a timeout. */
  getPosition: () => Promise<Position>;
  /** Precise positions while the app is in the foreground. Resolves with the stop function. */
  watchPosition: (onPosition: (position: Position) => void) => Promise<() => void>;
}
