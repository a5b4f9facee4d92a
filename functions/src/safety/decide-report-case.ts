import { truncate } from 'es-toolkit/compat';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { decideReportCaseContract } from '@/domain/moderation/contracts';
import type { ReportTarget } from '@/domain/safety/reports';

import { getReportCases, getReports, getSuspensions } from './collections';
import { removeTarget } from './remove-target';
import { prepareVisibilityChange, readTarget, refreshTargetCopies } from './targets';
import { defineCallable } from '../core/callable';
import { logModeration } from '../core/moderation-log';

const STATUS_BY_DECISION = { dismiss: 'dismissed', remove: 'actioned' } as const;
const MAX_SUMMARY_LENGTH = 120;

/** A profile that an earlier decision removed stays hidden until its member is restored. */
async function showTarget(
  db: Firestore,
  transaction: Transaction,
  target: ReportTarget
): Promise<void> {
  if (target.type === 'user') {
    const suspension = (await transaction.get(getSuspensions(db).doc(target.id))).data();
    if (suspension?.isProfileHidden) return;
  }
  const writeChange = await prepareVisibilityChange(db, transaction, target, false);
  writeChange();
}

export const decideReportCase = defineCallable(
  decideReportCaseContract,
  { access: 'moderator' },
  async (context, { caseId, decision }) => {
    const { db } = context;
    const moderatorId = context.caller.userId;
    const status = STATUS_BY_DECISION[decision];
    const caseRef = getReportCases(db).doc(caseId);

    const { target } = await db.runTransaction(async transaction => {
      const reportCase = (await transaction.get(caseRef)).data();
      if (!reportCase) throw new AppError('not_found', `Report case ${caseId} does not exist`);
      const isRetry = reportCase.status === status && reportCase.moderatorId === moderatorId;
      if (isRetry) return reportCase;
      if (reportCase.status !== 'open') {
        throw new AppError('already_decided', `Case ${caseId} has status ${reportCase.status}`);
      }

      const reports = await transaction.get(
        getReports(db).where('caseId', '==', caseId).where('status', '==', 'open')
      );
      // The author may have deleted the target since it was reported.
      if (await readTarget(db, transaction, reportCase.target)) {
        if (decision === 'remove') await removeTarget(context, transaction, reportCase.target);
        else await showTarget(db, transaction, reportCase.target);
      }
      for (const { ref } of reports.docs) transaction.update(ref, { status });
      transaction.update(caseRef, { status, moderatorId, openReportCount: 0, newReporterCount: 0 });

      const { type: targetType, id: targetId } = reportCase.target;
      // The log shows the owner's name itself.
      const firstLine = targetType === 'user' ? '' : reportCase.excerpt.split('\n')[0];
      logModeration(context, transaction, {
        action: decision,
        targetType,
        targetId,
        targetOwnerId: reportCase.ownerId,
        summary: truncate(firstLine, { length: MAX_SUMMARY_LENGTH, omission: '…' }),
      });
      return reportCase;
    });

    await refreshTargetCopies(context, target);
    return {};
  }
);
