import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { type CheckIn, checkInSchema } from '@/domain/check-ins/schemas';
import { type PlaceSuggestion, placeSuggestionSchema } from '@/domain/places/suggestion';

import { createConverter } from '../core/converter';

export function getCheckIns(db: Firestore, userId: string): CollectionReference<CheckIn> {
  return db.collection(`users/${userId}/checkIns`).withConverter(createConverter(checkInSchema));
}

export function getPlaceSuggestions(db: Firestore): CollectionReference<PlaceSuggestion> {
  return db.collection('placeSuggestions').withConverter(createConverter(placeSuggestionSchema));
}
