import { collection, where } from 'firebase/firestore';
import { doc } from 'firebase/firestore/lite';

import { type Pet, petSchema } from '@/domain/pets/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { commitWrites } from './request';

export function getPetSource(firebase: FirebaseClients, petId: string): DocumentSource<Pet> {
  return createDocumentSource(firebase, ['pets', petId], petSchema);
}

export function getPetsSource({ db }: FirebaseClients, ownerId: string): ListSource<Pet> {
  return createListSource({
    key: ['pets', 'byOwner', ownerId],
    collection: collection(db, 'pets'),
    filters: [where('ownerId', '==', ownerId)],
    sortBy: ['createdAt', 'asc'],
    schema: petSchema,
  });
}

export function savePet(firebase: FirebaseClients, { id, ...fields }: Pet): Promise<void> {
  return commitWrites(firebase, `Saving pet ${id}`, transaction => {
    transaction.set(doc(firebase.liteDb, 'pets', id), fields);
  });
}

export function deletePet(firebase: FirebaseClients, petId: string): Promise<void> {
  const ref = doc(firebase.liteDb, 'pets', petId);
  return commitWrites(firebase, `Deleting pet ${petId}`, async transaction => {
    // The rules refuse to delete a missing document, which would fail a repeated request.
    if ((await transaction.get(ref)).exists()) transaction.delete(ref);
  });
}
