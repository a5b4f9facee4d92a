import { noop } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '../core/use-dependencies';
import { usePositionStore } from '../location/position-store';

/** Keeps the stored position precise and current while the screen has focus. */
export function usePositionWatch(): void {
  const { location } = useAdapters();
  const isFocused = useIsFocused();
  const isGranted = usePositionStore(state => state.permission === 'granted');

  // A retry clears this, which also restarts a watch that failed to start.
  const hasFailed = usePositionStore(state => state.hasFailed);

  useEffect(() => {
    if (!isFocused || !isGranted) return undefined;
    const subscription = location
      .watchPosition(position => usePositionStore.setState({ position, hasFailed: false }))
      .catch(() => {
        usePositionStore.setState({ hasFailed: true });
        return noop;
      });
    return () => void subscription.then(stopWatching => stopWatching());
  }, [location, isFocused, isGranted, hasFailed]);
}
