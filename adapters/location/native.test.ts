import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { nativeLocation, toPosition } from './native';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

it.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocation.getPermission()).toBe(expected);
});

it('requests a position when no recent one is known', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 1, longitude: 2, accuracy: 5 },
    timestamp: 9.6,
  });

  expect(await nativeLocation.getPosition()).toEqual({
    lat: 1,
    lng: 2,
    accuracyM: 5,
    timestamp: 10,
  });
});

it.each([-1, 0, null])('reads the accuracy %s as unknown', accuracy => {
  expect(toPosition({ coords: { accuracy }, timestamp: 0 }).accuracyM).toBe(10_000);
});

it('reads the position without the settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: {}, timestamp: 0 });

  await nativeLocation.getPosition();

  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('watches the position without the settings dialog', async () => {
  await nativeLocation.watchPosition(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

if (Platform.OS === 'android') {
  describe('with the permission granted and location switched off', () => {
    beforeEach(() => {
      Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
      Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
      Location.hasServicesEnabledAsync.mockResolvedValue(false);
    });

    it('reads the permission as denied', async () => {
      expect(await nativeLocation.getPermission()).toBe('denied');
    });

    it('grants a request when the settings dialog is accepted', async () => {
      Location.enableNetworkProviderAsync.mockImplementation(async () => {
        Location.hasServicesEnabledAsync.mockResolvedValue(true);
      });

      expect(await nativeLocation.requestPermission()).toBe('granted');
    });

    it('denies a request when the settings dialog is refused', async () => {
      Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied settings'));

      expect(await nativeLocation.requestPermission()).toBe('denied');
    });
  });
}
