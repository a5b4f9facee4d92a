import { collection, where } from 'firebase/firestore';

import type { Pet } from '@/domain/pets/schemas';
import { type PhotoReview, reviewPhotoContract } from '@/domain/photos/contracts';
import { type Photo, photoSchema, type PhotoTarget } from '@/domain/photos/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

const PUBLIC_FIELDS = { status: 'approved', isHidden: false } as const;

/** Above a pet's limit, since uploads from a discarded form stay in the list for a day. */
const PET_PAGE_SIZE = 100;
const QUEUE_PAGE_SIZE = 10;

export function getPhotoSource(firebase: FirebaseClients, photoId: string): DocumentSource<Photo> {
  return createDocumentSource(firebase, ['photos', photoId], photoSchema);
}

function createTargetSource(
  { db }: FirebaseClients,
  fields: PhotoTarget & Partial<Pick<Photo, 'ownerId' | 'status' | 'isHidden'>>,
  pageSize?: number
): ListSource<Photo> {
  return createListSource({
    key: ['photos', ...Object.entries(fields).flat()],
    collection: collection(db, 'photos'),
    filters: Object.entries(fields).map(([name, value]) => where(name, '==', value)),
    sortBy: ['createdAt', 'desc'],
    schema: photoSchema,
    pageSize,
  });
}

/** The photos of `target` that anyone may see, newest first. */
export function getPublicPhotosSource(
  firebase: FirebaseClients,
  { context, contextId }: PhotoTarget,
  pageSize: number
): ListSource<Photo> {
  return createTargetSource(firebase, { context, contextId, ...PUBLIC_FIELDS }, pageSize);
}

/** The photos that `ownerId` uploaded to `target`, in any status, newest first. */
export function getOwnPhotosSource(
  firebase: FirebaseClients,
  ownerId: string,
  { context, contextId }: PhotoTarget,
  pageSize?: number
): ListSource<Photo> {
  return createTargetSource(firebase, { context, contextId, ownerId }, pageSize);
}

/** The query names the owner, so that the rules can refuse the photos of a hidden member's pet. */
export function getPetPhotosSource(
  firebase: FirebaseClients,
  { id, ownerId }: Pet,
  isOwn: boolean
): ListSource<Photo> {
  const fields = { context: 'pet', contextId: id, ownerId } as const;
  return createTargetSource(
    firebase,
    isOwn ? fields : { ...fields, ...PUBLIC_FIELDS },
    PET_PAGE_SIZE
  );
}

export function getPendingPhotosSource({ db }: FirebaseClients): ListSource<Photo> {
  return createListSource({
    key: ['photos', 'byStatus', 'pending'],
    collection: collection(db, 'photos'),
    filters: [where('status', '==', 'pending')],
    sortBy: ['createdAt', 'asc'],
    schema: photoSchema,
    pageSize: QUEUE_PAGE_SIZE,
  });
}

export async function reviewPhoto(firebase: FirebaseClients, review: PhotoReview): Promise<void> {
  await callFunction(firebase, reviewPhotoContract, review);
}
