import {
  addPlaceContract,
  editPlaceContract,
  setPlaceRemovedContract,
} from '@/domain/places/contracts';
import type { PlaceChanges, PlaceDraft } from '@/domain/places/draft';
import { type Place, placeSchema } from '@/domain/places/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { callFunction } from './request';

export function getPlaceSource(firebase: FirebaseClients, placeId: string): DocumentSource<Place> {
  return createDocumentSource(firebase, ['places', placeId], placeSchema);
}

export async function addPlace(
  firebase: FirebaseClients,
  placeId: string,
  draft: PlaceDraft
): Promise<void> {
  await callFunction(firebase, addPlaceContract, { placeId, draft });
}

export async function editPlace(
  firebase: FirebaseClients,
  placeId: string,
  changes: PlaceChanges
): Promise<void> {
  await callFunction(firebase, editPlaceContract, { placeId, changes });
}

export async function setPlaceRemoved(
  firebase: FirebaseClients,
  placeId: string,
  isRemoved: boolean
): Promise<void> {
  await callFunction(firebase, setPlaceRemovedContract, { placeId, isRemoved });
}
