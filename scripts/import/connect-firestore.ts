import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

export interface FirestoreTarget {
  projectId: string;
  emulatorHost: string | undefined;
}

/** Requires an explicit target, so that the Admin SDK never searches for default credentials. */
export function getFirestoreTarget(environment: Partial<NodeJS.ProcessEnv>): FirestoreTarget {
  const projectId = environment.GCLOUD_PROJECT;
  const emulatorHost = environment.FIRESTORE_EMULATOR_HOST;
  if (projectId && (emulatorHost || environment.GOOGLE_APPLICATION_CREDENTIALS)) {
    return { projectId, emulatorHost };
  }
  throw new Error(
    'No database is configured. Set GCLOUD_PROJECT, and either FIRESTORE_EMULATOR_HOST or ' +
      'GOOGLE_APPLICATION_CREDENTIALS; or pass --dry-run. See docs/importing.md.'
  );
}

export function connectFirestore({ projectId, emulatorHost }: FirestoreTarget): Firestore {
  // The auth library would otherwise probe for a cloud metadata server, even with an emulator.
  if (emulatorHost) process.env.METADATA_SERVER_DETECTION = 'none';
  return getFirestore(initializeApp({ projectId }));
}
