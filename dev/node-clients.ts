import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { createFirestore } from '@/services/create-firestore';
import type { FirebaseClients } from '@/services/firebase';

import { connectToEmulators, getEmulatorOptions } from './emulator-clients';
import type { PortName, Stack } from './stack';

/**
 * The app's Firebase clients under Node. Each call is a new device. Firestore's Node build uses gRPC,
 * which the proxy does not forward, so only a caller with the phone's build passes `firestoreProxy`.
 */
export function createNodeClients(
  stack: Stack,
  firestorePortName: PortName = 'firestore'
): FirebaseClients {
  const app = initializeApp(getEmulatorOptions(stack), randomUUID());
  const firebase = {
    auth: initializeAuth(app),
    db: createFirestore(app, { experimentalForceLongPolling: true }),
    liteDb: getLiteFirestore(app),
    functions: getFunctions(app),
  };
  return connectToEmulators(firebase, stack, firestorePortName);
}
