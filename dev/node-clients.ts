import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { createFirestore } from '@/services/create-firestore';
import type { FirebaseClients } from '@/services/firebase';

import { connectToEmulators, getEmulatorOptions } from './emulator-clients';
import type { Stack } from './stack';

/** The app's Firebase clients under Node, for tests and benchmarks. Each call is a new device. */
export function createNodeClients(stack: Stack): FirebaseClients {
  const app = initializeApp(getEmulatorOptions(stack), randomUUID());
  const firebase = {
    auth: initializeAuth(app),
    db: createFirestore(app, { experimentalForceLongPolling: true }),
    liteDb: getLiteFirestore(app),
    functions: getFunctions(app),
  };
  return connectToEmulators(firebase, stack);
}
