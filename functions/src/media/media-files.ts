// The only module that knows where image bytes are stored. An object store would replace it.
import { randomUUID } from 'node:crypto';

import { zip } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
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
type MediaFile = z.infer<typeof mediaFileSchema>;

export function getMediaFiles(db: Firestore): CollectionReference<MediaFile> {
  return db.collection('mediaFiles').withConverter(createConverter(mediaFileSchema));
}

function getMediaFileRef(db: Firestore, url: string): DocumentReference<MediaFile> {
  return getMediaFiles(db).doc(url.slice(url.lastIndexOf('/') + 1));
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

export function deleteMediaFile(db: Firestore, transaction: Transaction, url: string): void {
  transaction.delete(getMediaFileRef(db, url));
}

/** Gives each file a new URL, in the order of `urls`, and ends the old one. It reads, then writes. */
export async function moveMediaFiles(
  context: ServerContext,
  transaction: Transaction,
  urls: string[]
): Promise<string[]> {
  const snapshots = await transaction.getAll(...urls.map(url => getMediaFileRef(context.db, url)));
  return Promise.all(
    zip(urls, snapshots).map(([url, snapshot]) => {
      const file = snapshot.data();
      if (!file) return url;
      transaction.delete(snapshot.ref);
      return saveMediaFile(context, file.ownerId, file.bytes, transaction);
    })
  );
}

export async function readMediaFile(db: Firestore, fileId: string): Promise<Uint8Array | null> {
  return (await getMediaFiles(db).doc(fileId).get()).data()?.bytes ?? null;
}
