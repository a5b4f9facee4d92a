import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import type { Place } from '@/domain/places/schemas';

import { getPlaces } from '../core/collections';

export function assertListed(place: Place | null | undefined, placeId: string): asserts place {
  if (!place || place.isRemoved) {
    throw new AppError('place_unavailable', `Place ${placeId} is missing or removed`);
  }
}

export async function readListedPlace(
  db: Firestore,
  transaction: Transaction,
  placeId: string
): Promise<Place> {
  const place = (await transaction.get(getPlaces(db).doc(placeId))).data();
  assertListed(place, placeId);
  return place;
}
