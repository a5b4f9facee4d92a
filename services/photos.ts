import { collection, where } from 'firebase/firestore';

import { type PhotoReview, reviewPhotoContract } from '@/domain/photos/contracts';
import { type Photo, photoSchema, type PhotoTarget } from '@/domain/photos/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

export function getPhotoSource(firebase: FirebaseClients, photoId: string): DocumentSource<Photo> {
  return createDocumentSource(firebase, ['photos', photoId], photoSchema);
}

/** The photos of `target` that anyone may see, newest first. */
export function getPublicPhotosSource(
  { db }: FirebaseClients,
  { context, contextId }: PhotoTarget,
  pageSize: number
): ListSource<Photo> {
  return createListSource({
    key: ['photos', 'public', context, contextId],
    collection: collection(db, 'photos'),
    filters: [
      where('context', '==', context),
      where('contextId', '==', contextId),
      where('status', '==', 'approved'),
      where('isHidden', '==', false),
    ],
    sortBy: ['createdAt', 'desc'],
    schema: photoSchema,
    pageSize,
  });
}

/** The photos that `userId` uploaded to `target`, in any status, newest first. */
export function getOwnPhotosSource(
  { db }: FirebaseClients,
  userId: string,
  { context, contextId }: PhotoTarget,
  pageSize?: number
): ListSource<Photo> {
  return createListSource({
    key: ['photos', 'byOwner', userId, context, contextId],
    collection: collection(db, 'photos'),
    filters: [
      where('context', '==', context),
      where('contextId', '==', contextId),
      where('ownerId', '==', userId),
    ],
    sortBy: ['createdAt', 'desc'],
    schema: photoSchema,
    pageSize,
  });
}

export function getPendingPhotosSource({ db }: FirebaseClients): ListSource<Photo> {
  return createListSource({
    key: ['photos', 'byStatus', 'pending'],
    collection: collection(db, 'photos'),
    filters: [where('status', '==', 'pending')],
    sortBy: ['createdAt', 'asc'],
    schema: photoSchema,
  });
}

export async function reviewPhoto(firebase: FirebaseClients, review: PhotoReview): Promise<void> {
  await callFunction(firebase, reviewPhotoContract, review);
}
