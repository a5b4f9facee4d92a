import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { type ModerationLogEntry, moderationLogEntrySchema } from '@/domain/moderation/log';

import type { CallContext } from './callable';
import { createConverter } from './converter';

export function getModerationLog(db: Firestore): CollectionReference<ModerationLogEntry> {
  return db.collection('moderationLog').withConverter(createConverter(moderationLogEntrySchema));
}

/** Every moderator decision calls this in the transaction that applies it. */
export function logModeration(
  { db, now, caller }: CallContext<'moderator'>,
  transaction: Transaction,
  decision: Omit<ModerationLogEntry, 'id' | 'moderatorId' | 'createdAt'>
): void {
  const ref = getModerationLog(db).doc();
  transaction.set(ref, { ...decision, id: ref.id, moderatorId: caller.userId, createdAt: now });
}
