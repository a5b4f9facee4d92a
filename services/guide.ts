import { collection } from 'firebase/firestore';

import {
  askGuideContract,
  clearGuideHistoryContract,
  type GuideQuestion,
} from '@/domain/guide/contracts';
import { type GuideMessage, guideMessageSchema } from '@/domain/guide/schemas';

import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

/** Newest first. */
export function getGuideThreadSource(
  { db }: FirebaseClients,
  userId: string
): ListSource<GuideMessage> {
  return createListSource({
    key: ['guideMessages', userId],
    collection: collection(db, 'users', userId, 'guideMessages'),
    sortBy: ['createdAt', 'desc'],
    schema: guideMessageSchema,
    pageSize: 6,
  });
}

export function askGuide(firebase: FirebaseClients, question: GuideQuestion): Promise<unknown> {
  return callFunction(firebase, askGuideContract, question);
}

export function clearGuideHistory(firebase: FirebaseClients): Promise<unknown> {
  return callFunction(firebase, clearGuideHistoryContract, {});
}
