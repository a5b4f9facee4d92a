import type { FirebaseApp } from 'firebase/app';
import {
  type Firestore,
  type FirestoreSettings,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';

/**
 * react-query is the app's cache, so the SDK keeps a document only while a query uses it. By default
 * it also remembers that a document was missing, and lets that override later results of the server
 * whose update time is earlier, as the emulator's is for a write during the read.
 */
export function createFirestore(app: FirebaseApp, settings: FirestoreSettings = {}): Firestore {
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return initializeFirestore(app, { localCache, ...settings });
}
