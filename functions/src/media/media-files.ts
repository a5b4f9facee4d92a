// The only module that knows where image bytes are stored. An object store would replace it.
import { randomUUID } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema, instantSchema } from '@/domain/core/schemas';

import type { ServerContext } from '../core/context';
import { createConverter } from '../core/converter';

/** `mediaFiles/{fileId}`: one JPEG. The random id is the only thing that protects it. */
const mediaFileSchema = z.object({
  ownerId: idSchema,
  bytes: z.instanceof(Uint8Array),
  createdAt: instantSchema,
});

export function getMediaFiles(db: Firestore): CollectionReference<z.infer<typeof mediaFileSchema>> {
  return db.collection('mediaFiles').withConverter(createConverter(mediaFileSchema));
}

/** Returns the URL under which `serveMedia` serves `bytes`. */
export async function saveMediaFile(
  { db, now, mediaBaseUrl }: ServerContext,
  ownerId: string,
  bytes: Uint8Array<ArrayBuffer>
): Promise<string> {
  const fileId = randomUUID();
  await getMediaFiles(db).doc(fileId).set({ ownerId, bytes, createdAt: now });
  return `${mediaBaseUrl}/${fileId}`;
}

export async function readMediaFile(db: Firestore, fileId: string): Promise<Uint8Array | null> {
  return (await getMediaFiles(db).doc(fileId).get()).data()?.bytes ?? null;
}
