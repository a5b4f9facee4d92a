import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { createNativeAdapters } from '@/adapters/native';
import { AppRoot } from '@/components/app/AppRoot';
import { registerBackgroundTasks } from '@/hooks/core/background-tasks';
import { parseEnvironment } from '@/lib/app-config';
import { createFirebaseClients } from '@/services/create-clients';

// Expo inlines a variable only where its full name is written out.
const { firebaseOptions, config } = parseEnvironment({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  EXPO_PUBLIC_PHONE_SIGN_IN: process.env.EXPO_PUBLIC_PHONE_SIGN_IN,
});
const firebase = createFirebaseClients(firebaseOptions);
const dependencies = { firebase, config, adapters: createNativeAdapters(firebase) };
registerBackgroundTasks(dependencies);

function App(): ReactNode {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(App);
