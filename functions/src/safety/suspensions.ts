import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import type { Member } from '@/domain/members/schemas';
import { restoreMemberContract, suspendMemberContract } from '@/domain/moderation/contracts';
import { isHiddenByReports } from '@/domain/moderation/report-cases';

import { getReportCaseRef, getSuspensions } from './collections';
import { readActiveMember } from './read-member';
import { type CallContext, defineCallable } from '../core/callable';
import { getAccessRef, getMembers } from '../core/collections';
import { logModeration } from '../core/moderation-log';

type ModeratorContext = CallContext<'moderator'>;

function logMemberDecision(
  context: ModeratorContext,
  transaction: Transaction,
  action: 'suspend' | 'restore',
  userId: string
): void {
  const target = { targetType: 'user', targetId: userId, targetOwnerId: userId } as const;
  logModeration(context, transaction, { action, ...target, summary: '' });
}

/** A suspended moderator could not restore anyone, so the role has to be taken away first. */
export function writeSuspension(
  { db, now }: ModeratorContext,
  transaction: Transaction,
  member: Member,
  isProfileHidden: boolean
): void {
  const { id } = member;
  if (member.role === 'moderator') {
    throw new AppError('cannot_suspend_moderator', `User ${id} has the moderator role`);
  }
  transaction.set(getAccessRef(db, id), { isSuspended: true }, { merge: true });
  transaction.set(getSuspensions(db).doc(id), { id, isProfileHidden, createdAt: now });
  if (isProfileHidden) transaction.update(getMembers(db).doc(id), { isHidden: true });
}

export const suspendMember = defineCallable(
  suspendMemberContract,
  { access: 'moderator' },
  async (context, { userId }) => {
    const { db } = context;
    await db.runTransaction(async transaction => {
      const member = await readActiveMember(db, transaction, userId, 'not_found');
      if ((await transaction.get(getSuspensions(db).doc(userId))).exists) return;
      writeSuspension(context, transaction, member, false);
      logMemberDecision(context, transaction, 'suspend', userId);
    });
    return {};
  }
);

export const restoreMember = defineCallable(
  restoreMemberContract,
  { access: 'moderator' },
  async (context, { userId }) => {
    const { db } = context;
    await db.runTransaction(async transaction => {
      await readActiveMember(db, transaction, userId, 'not_found');
      const suspension = await transaction.get(getSuspensions(db).doc(userId));
      if (!suspension.exists) return;
      const caseRef = getReportCaseRef(db, { type: 'user', id: userId });
      const reportCase = (await transaction.get(caseRef)).data();
      const isHidden = reportCase?.status === 'open' && isHiddenByReports(reportCase);

      transaction.delete(suspension.ref);
      transaction.update(getAccessRef(db, userId), { isSuspended: false });
      transaction.update(getMembers(db).doc(userId), { isHidden });
      logMemberDecision(context, transaction, 'restore', userId);
    });
    return {};
  }
);
