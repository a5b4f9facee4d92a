import type { FirebaseOptions } from 'firebase/app';

/** Operator settings that screens depend on. */
export interface AppConfig {
  supportEmail: string;
  /** True when the functions have an SMS gateway. */
  hasPhoneSignIn: boolean;
}

export type Environment = Record<string, string | undefined>;

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_SUPPORT_EMAIL',
];

export function parseEnvironment(environment: Environment): {
  firebaseOptions: FirebaseOptions;
  config: AppConfig;
} {
  const missingNames = REQUIRED_VARIABLES.filter(name => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    config: {
      supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL ?? '',
      hasPhoneSignIn: environment.EXPO_PUBLIC_PHONE_SIGN_IN === 'true',
    },
  };
}
