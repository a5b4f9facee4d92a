import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeConnectivity } from './native';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js')
);

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onState => onState({ isConnected }));

  createNativeConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reads the state again on a return to the foreground', () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: true });
  createNativeConnectivity();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
