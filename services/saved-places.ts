import { collection } from 'firebase/firestore';
import { doc } from 'firebase/firestore/lite';

import { type SavedPlace, savedPlaceSchema } from '@/domain/places/saved-place';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { commitWrites } from './request';

export function getSavedPlaceSource(
  firebase: FirebaseClients,
  userId: string,
  placeId: string
): DocumentSource<SavedPlace> {
  const pathSegments = ['users', userId, 'savedPlaces', placeId];
  return createDocumentSource(firebase, pathSegments, savedPlaceSchema);
}

export function getSavedPlacesSource(
  { db }: FirebaseClients,
  userId: string
): ListSource<SavedPlace> {
  return createListSource({
    key: ['savedPlaces', userId],
    collection: collection(db, 'users', userId, 'savedPlaces'),
    sortBy: ['createdAt', 'desc'],
    schema: savedPlaceSchema,
  });
}

export function savePlace(
  firebase: FirebaseClients,
  userId: string,
  { id, createdAt }: SavedPlace
): Promise<void> {
  return commitWrites(firebase, `saving place ${id}`, transaction => {
    transaction.set(doc(firebase.liteDb, 'users', userId, 'savedPlaces', id), { createdAt });
  });
}

export function unsavePlace(
  firebase: FirebaseClients,
  userId: string,
  placeId: string
): Promise<void> {
  return commitWrites(firebase, `unsaving place ${placeId}`, transaction => {
    transaction.delete(doc(firebase.liteDb, 'users', userId, 'savedPlaces', placeId));
  });
}
