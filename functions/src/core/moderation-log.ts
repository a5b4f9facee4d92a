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

/** Tells a retry by the caller from another moderator's decision. */
export async function hasLoggedDecision(
  { db, caller }: CallContext<'moderator'>,
  transaction: Transaction,
  { targetId, action }: Pick<ModerationLogEntry, 'targetId' | 'action'>
): Promise<boolean> {
  const entries = await transaction.get(
    getModerationLog(db)
      .where('targetId', '==', targetId)
      .where('moderatorId', '==', caller.userId)
      .where('action', '==', action)
      .limit(1)
  );
  return !entries.empty;
}
