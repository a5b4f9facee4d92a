import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

export interface FirestoreTarget {
  projectId: string;
  emulatorHost: string | undefined;
}

/** Null without an explicit target, so that the Admin SDK never searches for default credentials. */
export function getFirestoreTarget(
  environment: Partial<NodeJS.ProcessEnv>
): FirestoreTarget | null {
  const { GCLOUD_PROJECT: projectId, FIRESTORE_EMULATOR_HOST: emulatorHost } = environment;
  if (!projectId || !(emulatorHost || environment.GOOGLE_APPLICATION_CREDENTIALS)) return null;
  return { projectId, emulatorHost };
}

export function connectFirestore({ projectId, emulatorHost }: FirestoreTarget): Firestore {
  // The auth library would otherwise probe for a cloud metadata server, even with an emulator.
  if (emulatorHost) process.env.METADATA_SERVER_DETECTION = 'none';
  return getFirestore(initializeApp({ projectId }));
}
