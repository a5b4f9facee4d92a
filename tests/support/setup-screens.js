/* global jest */
// Stand-ins for native modules, each from its own package. Firebase is never mocked.
require('react-native-gesture-handler/jestSetup');

// Firestore's phone build sends its requests through XMLHttpRequest.
globalThis.XMLHttpRequest = require('xhr2');
globalThis.XMLHttpRequest.nodejsSet({
  httpAgent: new (require('node:http').Agent)({ keepAlive: false }),
});

// A busy test process can reuse a kept-alive connection that the emulator has already closed.
const fetchWithKeepAlive = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return fetchWithKeepAlive(url, { ...options, headers });
};

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// The library's mock lacks this hook. expo-router's testing library loads the same mock.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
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

function ignoreMessage(level, text) {
  const log = console[level];
  console[level] = (message, ...args) => {
    if (!String(message).includes(text)) log(message, ...args);
  };
}

// The app updates from real network responses, which cannot be wrapped in act().
ignoreMessage('error', 'not wrapped in act');
// Firestore passes an empty body with each poll, and xhr2 warns about it.
ignoreMessage('warn', 'Discarding entity body');
