// Expo would replace Node's fetch with one that needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  'supercluster',
  'kdbush',
  'p-timeout',
  'polylabel',
  'tinyqueue',
  '@firebase/firestore/dist/.*rn',
  're2js',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/output', '<rootDir>/functions/dist', '<rootDir>/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, testMatch, setupFilesAfterEnv = []) {
  return {
    ...shared,
    displayName,
    testMatch,
    setupFilesAfterEnv,
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  };
}

function createPhoneProject(displayName, platform, testMatch, options = {}) {
  return { ...shared, displayName, testMatch, preset: `jest-expo/${platform}`, ...options };
}

module.exports = {
  testTimeout: 120_000,
  // The query cache of a closed app keeps its garbage collection timers.
  forceExit: true,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{domain,lib,locales,theme,scripts,functions,dev}/**/*.test.ts',
    ]),
    createNodeProject('server', ['<rootDir>/tests/{rules,functions}/**/*.test.ts']),
    createPhoneProject(
      'screens',
      'ios',
      ['<rootDir>/{tests/screens,tests/acceptance,hooks}/**/*.test.{ts,tsx}'],
      {
        resolver: '<rootDir>/tests/support/resolver.js',
        setupFilesAfterEnv: ['<rootDir>/tests/support/setup-screens.js'],
      }
    ),
    createPhoneProject('adapters-ios', 'ios', ['<rootDir>/adapters/**/*.test.{ts,tsx}']),
    createPhoneProject('adapters-android', 'android', ['<rootDir>/adapters/**/*.test.{ts,tsx}']),
  ],
};
