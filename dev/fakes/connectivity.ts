import { createStore } from 'zustand';

import type { ConnectivityAdapter } from '@/adapters/connectivity/types';

export interface FakeConnectivity extends ConnectivityAdapter {
  getIsOnline: () => boolean;
  setIsOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => true);
  return {
    getIsOnline: store.getState,
    setIsOnline: isOnline => store.setState(isOnline),
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
