import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { createFirestore } from './create-firestore';
import type { FirebaseClients } from './firebase';

export function createFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    db: createFirestore(app),
    liteDb: getLiteFirestore(app),
    functions: getFunctions(app),
  };
}
