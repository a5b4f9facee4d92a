import pTimeout from 'p-timeout';
import { create } from 'zustand';

import type { LocationAdapter, LocationPermission, Position } from '@/adapters/location/types';
import { SECOND_MS } from '@/domain/time/durations';

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

interface PositionState {
  /** Null until the system has been asked for it. */
  permission: LocationPermission | null;
  position: Position | null;
  /** The last request failed or has passed its timeout. */
  hasFailed: boolean;
}

export const usePositionStore = create<PositionState>(() => ({
  permission: null,
  position: null,
  hasFailed: false,
}));

export function hasLocationAccess(permission: LocationPermission | null): boolean {
  return permission === 'granted' || permission === 'approximate';
}

/** The device's last known position, for distances. Null without one. */
export function useDevicePosition(): Position | null {
  return usePositionStore(state => state.position);
}

/** The first position may still arrive. */
export function useIsLocating(): boolean {
  return usePositionStore(
    ({ permission, position, hasFailed }) =>
      !position && !hasFailed && (permission === null || hasLocationAccess(permission))
  );
}

/** Reads the permission and then the position, without prompting. */
export async function refreshPosition(location: LocationAdapter): Promise<void> {
  try {
    const permission = await location.getPermission();
    usePositionStore.setState({ permission, hasFailed: false });
    if (!hasLocationAccess(permission)) {
      usePositionStore.setState({ position: null });
      return;
    }
    // A position that arrives after the timeout is still stored.
    const request = location
      .getPosition()
      .then(position => usePositionStore.setState({ position, hasFailed: false }));
    await pTimeout(request, { milliseconds: POSITION_TIMEOUT_MS });
  } catch {
    usePositionStore.setState({ hasFailed: true });
  }
}
