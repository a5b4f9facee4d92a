// The only module that knows where image bytes are stored. An object store would replace it.
import { randomUUID } from 'node:crypto';

import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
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

/** Returns the URL under which `serveMedia` serves `bytes`, once `transaction` has committed. */
export async function saveMediaFile(
  { db, now, mediaBaseUrl }: ServerContext,
  ownerId: string,
  bytes: Uint8Array<ArrayBuffer>,
  transaction?: Transaction
): Promise<string> {
  const ref = getMediaFiles(db).doc(randomUUID());
  const file = { ownerId, bytes, createdAt: now };
  if (transaction) transaction.create(ref, file);
  else await ref.create(file);
  return `${mediaBaseUrl}/${ref.id}`;
}

export async function deleteMediaFile(db: Firestore, url: string): Promise<void> {
  await getMediaFiles(db)
    .doc(url.slice(url.lastIndexOf('/') + 1))
    .delete();
}

export async function readMediaFile(db: Firestore, fileId: string): Promise<Uint8Array | null> {
  return (await getMediaFiles(db).doc(fileId).get()).data()?.bytes ?? null;
}
