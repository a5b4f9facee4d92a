import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import {
  type Device,
  deviceSchema,
  type InboxEntry,
  inboxEntrySchema,
} from '@/domain/notifications/schemas';

import { createConverter } from '../core/converter';

export function getInbox(db: Firestore, userId: string): CollectionReference<InboxEntry> {
  return db
    .collection(`users/${userId}/notifications`)
    .withConverter(createConverter(inboxEntrySchema));
}

export function getAllInboxEntries(db: Firestore): Query<InboxEntry> {
  return db.collectionGroup('notifications').withConverter(createConverter(inboxEntrySchema));
}

export function getDevices(db: Firestore, userId: string): CollectionReference<Device> {
  return db.collection(`users/${userId}/devices`).withConverter(createConverter(deviceSchema));
}
