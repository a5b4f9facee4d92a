import { collection, where } from 'firebase/firestore';

import { markInboxReadContract } from '@/domain/notifications/contracts';
import { type InboxEntry, inboxEntrySchema } from '@/domain/notifications/schemas';

import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

export function getInboxSource(
  { db }: FirebaseClients,
  userId: string,
  filter: 'all' | 'unread'
): ListSource<InboxEntry> {
  return createListSource({
    key: ['notifications', userId, filter],
    collection: collection(db, 'users', userId, 'notifications'),
    filters: filter === 'unread' ? [where('isRead', '==', false)] : [],
    sortBy: ['createdAt', 'desc'],
    schema: inboxEntrySchema,
  });
}

export async function markInboxRead(firebase: FirebaseClients, readUntil: number): Promise<void> {
  await callFunction(firebase, markInboxReadContract, { readUntil });
}
