const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_ONLY = ['@/dev/*', '@/tests/*', '@/benchmarks/*', '**/../dev/*'];
const REACT = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];
const CLIENT_SDK = ['firebase', 'firebase/*', '!@/services/firebase'];
const SERVER = ['firebase-admin', 'firebase-functions', '@/functions/*', '@/scripts/*'];

function getDirectoryPatterns(...directories) {
  return directories.map(directory => `@/${directory}/*`);
}

function restrictImports(files, ...patternGroups) {
  const patterns = [DEV_ONLY, ...patternGroups].map(group => ({
    group,
    message: 'See the import direction in docs/architecture.md.',
  }));
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/output/', 'dev/browser/public/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportSpecifier[imported.name='useEffectEvent']",
          message: 'Use useStableCallback, which also works inside a memo component.',
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, without parsing node_modules again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,components,hooks,services,adapters,domain,lib,theme}/**'],
    ignores: ['lib/log.ts'],
    rules: { 'no-console': 'error' },
  },
  // A jest.mock factory cannot use an import.
  { files: ['**/*.test.*'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.tsx', 'scripts/**']),
  restrictImports(
    ['app/**', 'components/**'],
    SERVER,
    CLIENT_SDK,
    getDirectoryPatterns('app', 'services')
  ),
  restrictImports(['hooks/**'], SERVER, CLIENT_SDK, getDirectoryPatterns('app', 'components')),
  restrictImports(
    ['services/**', 'adapters/**', 'lib/**', 'theme/**'],
    SERVER,
    getDirectoryPatterns('app', 'components', 'hooks')
  ),
  restrictImports(['domain/**'], SERVER, CLIENT_SDK, REACT, ['@/*']),
  restrictImports(
    ['functions/**'],
    CLIENT_SDK,
    REACT,
    getDirectoryPatterns('app', 'components', 'hooks', 'services', 'adapters', 'lib', 'theme')
  ),
]);
