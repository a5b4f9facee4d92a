import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from './types';

export function createNativeConnectivity(): ConnectivityAdapter {
  // The reachability probe contacts a third-party host, and request timeouts cover a dead link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
