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
 * it would hold up to 40 MB of second copies.
 */
export function createFirestore(app: FirebaseApp, settings: FirestoreSettings = {}): Firestore {
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return initializeFirestore(app, { localCache, ...settings });
}
