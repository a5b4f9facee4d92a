import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { type EventRejection, eventRejectionSchema } from '@/domain/events/schemas';

import { createConverter } from '../core/converter';

export function getRejectionRef(
  db: Firestore,
  hostId: string,
  eventId: string
): DocumentReference<EventRejection> {
  return db
    .doc(`users/${hostId}/eventRejections/${eventId}`)
    .withConverter(createConverter(eventRejectionSchema));
}
