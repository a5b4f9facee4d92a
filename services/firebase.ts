import type { Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The entry point creates these; every service takes them as its first parameter. */
export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** Enabling the network also resets Firestore's backoff, which can otherwise last a minute. */
export function setNetworkEnabled({ db }: FirebaseClients, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(db) : disableNetwork(db);
}
