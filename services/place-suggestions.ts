import { collection, where } from 'firebase/firestore';
import type { z } from 'zod';

import {
  approveSuggestionContract,
  rejectSuggestionContract,
  suggestCorrectionContract,
  suggestPlaceContract,
} from '@/domain/places/contracts';
import type { PlaceChanges } from '@/domain/places/draft';
import { type PlaceSuggestion, placeSuggestionSchema } from '@/domain/places/suggestion';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

export function getSuggestionSource(
  firebase: FirebaseClients,
  suggestionId: string
): DocumentSource<PlaceSuggestion> {
  return createDocumentSource(firebase, ['placeSuggestions', suggestionId], placeSuggestionSchema);
}

export function getPendingSuggestionsSource({ db }: FirebaseClients): ListSource<PlaceSuggestion> {
  return createListSource({
    key: ['placeSuggestions', 'status', 'pending'],
    collection: collection(db, 'placeSuggestions'),
    filters: [where('status', '==', 'pending')],
    sortBy: ['createdAt', 'asc'],
    schema: placeSuggestionSchema,
    pageSize: 10,
  });
}

export function getOwnSuggestionsSource(
  { db }: FirebaseClients,
  userId: string
): ListSource<PlaceSuggestion> {
  return createListSource({
    key: ['placeSuggestions', 'author', userId],
    collection: collection(db, 'placeSuggestions'),
    filters: [where('authorId', '==', userId)],
    sortBy: ['createdAt', 'desc'],
    schema: placeSuggestionSchema,
  });
}

export async function suggestPlace(
  firebase: FirebaseClients,
  input: z.input<typeof suggestPlaceContract.input>
): Promise<void> {
  await callFunction(firebase, suggestPlaceContract, input);
}

export async function suggestCorrection(
  firebase: FirebaseClients,
  input: z.input<typeof suggestCorrectionContract.input>
): Promise<void> {
  await callFunction(firebase, suggestCorrectionContract, input);
}

export async function approveSuggestion(
  firebase: FirebaseClients,
  suggestionId: string,
  changes: PlaceChanges
): Promise<void> {
  await callFunction(firebase, approveSuggestionContract, { suggestionId, changes });
}

export async function rejectSuggestion(
  firebase: FirebaseClients,
  suggestionId: string
): Promise<void> {
  await callFunction(firebase, rejectSuggestionContract, { suggestionId });
}
