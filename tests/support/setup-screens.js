/* global jest */
// Stand-ins for native modules, each from its own package. Firebase is never mocked.
require('@date-fns/tz');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ measurementSystem: 'metric', regionCode: 'IE' }]),
  getCalendars: jest.fn(() => [
    { timeZone: 'America/Chicago', uses24hourClock: false, firstWeekday: 2 },
  ]),
}));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// The app updates from real network responses, which cannot be wrapped in act().
const logError = console.error;
jest.spyOn(console, 'error').mockImplementation((message, ...args) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...args);
});
