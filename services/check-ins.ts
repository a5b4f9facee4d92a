import { collection, where } from 'firebase/firestore';
import type { z } from 'zod';

import { countRecentCheckInsContract, createCheckInContract } from '@/domain/check-ins/contracts';
import { type CheckIn, checkInSchema } from '@/domain/check-ins/schemas';

import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

export function getCheckInsSource({ db }: FirebaseClients, userId: string): ListSource<CheckIn> {
  return createListSource({
    key: ['checkIns', userId, 'all'],
    collection: collection(db, 'users', userId, 'checkIns'),
    sortBy: ['createdAt', 'desc'],
    schema: checkInSchema,
  });
}

export function getLastCheckInSource(
  { db }: FirebaseClients,
  userId: string,
  placeId: string
): ListSource<CheckIn> {
  return createListSource({
    key: ['checkIns', userId, 'last', placeId],
    collection: collection(db, 'users', userId, 'checkIns'),
    filters: [where('placeId', '==', placeId)],
    sortBy: ['createdAt', 'desc'],
    schema: checkInSchema,
    pageSize: 1,
  });
}

export async function fetchRecentCheckInCount(
  firebase: FirebaseClients,
  placeId: string
): Promise<number> {
  return (await callFunction(firebase, countRecentCheckInsContract, { placeId })).count;
}

export async function createCheckIn(
  firebase: FirebaseClients,
  input: z.input<typeof createCheckInContract.input>
): Promise<void> {
  await callFunction(firebase, createCheckInContract, input);
}
