import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError, type ErrorReason } from '@/domain/core/errors';
import type { Member } from '@/domain/members/schemas';

import { getAccountDeletionRef } from './collections';
import { getMembers } from '../core/collections';

/** Throws `reason` once deletion has begun, since a later write would leave the member's id behind. */
export async function readActiveMember(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  reason: ErrorReason
): Promise<Member> {
  const member = (await transaction.get(getMembers(db).doc(userId))).data();
  const deletion = await transaction.get(getAccountDeletionRef(db, userId));
  if (member && !deletion.exists) return member;
  throw new AppError(reason, `User ${userId} has no profile or is being deleted`);
}
