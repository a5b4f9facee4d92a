import type { Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

/** The entry point creates these; every service takes them as its first parameter. */
export interface FirebaseClients {
  auth: Auth;
  /** For reads and listeners. */
  db: Firestore;
  /**
   * For writes. `db` would await a commit in its only task queue, with no timeout, so one unanswered
   * commit would block every later read and write until a restart.
   */
  liteDb: LiteFirestore;
  functions: Functions;
}

/** Enabling the network also resets Firestore's backoff, which can otherwise last a minute. */
export function setNetworkEnabled({ db }: FirebaseClients, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(db) : disableNetwork(db);
}
