import { parseEnvironment } from './app-config';

it('names each missing variable', () => {
  const environment = { EXPO_PUBLIC_FIREBASE_API_KEY: 'key', EXPO_PUBLIC_FIREBASE_APP_ID: 'app' };

  expect(() => parseEnvironment(environment)).toThrow(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_SUPPORT_EMAIL'
  );
});
