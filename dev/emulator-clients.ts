import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { AppConfig } from '@/lib/app-config';
import type { FirebaseClients } from '@/services/firebase';

import { getOrigin, getPort, type PortName, type Stack } from './stack';

export const DEV_CONFIG: AppConfig = { supportEmail: 'help@outpaw.example', hasPhoneSignIn: true };

export function getEmulatorOptions({ projectId }: Stack): FirebaseOptions {
  return { projectId, apiKey: 'emulator' };
}

export function connectToEmulators(
  firebase: FirebaseClients,
  stack: Stack,
  firestorePortName: PortName = 'firestoreProxy'
): FirebaseClients {
  connectAuthEmulator(firebase.auth, getOrigin(stack, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, stack.host, getPort(stack, firestorePortName));
  connectLiteEmulator(firebase.liteDb, stack.host, getPort(stack, firestorePortName));
  connectFunctionsEmulator(firebase.functions, stack.host, getPort(stack, 'functions'));
  return firebase;
}
