import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { logError } from '@/lib/log';
import { setNetworkEnabled } from '@/services/firebase';

import { useAdapters, useFirebase } from './use-dependencies';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Tells Firestore and react-query about the connection and the foreground state. */
export function useConnectionSync(): void {
  const firebase = useFirebase();
  const { connectivity } = useAdapters();

  useEffect(
    () =>
      connectivity.subscribe(isOnline => {
        if (isOnline === onlineManager.isOnline()) return;
        setNetworkEnabled(firebase, isOnline).catch(error =>
          logError(`Setting the Firestore network to ${isOnline} failed`, error)
        );
        onlineManager.setOnline(isOnline);
      }),
    [connectivity, firebase]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);
}
