import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { logError } from '@/lib/log';

import type { ConnectivityAdapter } from './types';

export function createNativeConnectivity(): ConnectivityAdapter {
  // The reachability probe contacts a third-party host, and request timeouts cover a dead link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no event for a change that happens while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    NetInfo.refresh().catch(error => logError('Refreshing the connection state failed', error));
  });
  return {
    // `isConnected` is null while unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
