import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { decideReportCaseContract } from '@/domain/moderation/contracts';
import type { ReportTarget } from '@/domain/safety/reports';

import { getReportCases, getSuspensions } from './collections';
import { prepareDecisionRecord, STATUS_BY_DECISION } from './record-decision';
import { removeTarget } from './remove-target';
import { prepareVisibilityChange, readTarget, refreshTargetCopies } from './targets';
import { defineCallable } from '../core/callable';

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

      const writeRecord = await prepareDecisionRecord(context, transaction, reportCase, decision);
      // The author may have deleted the target since it was reported.
      if (await readTarget(db, transaction, reportCase.target)) {
        if (decision === 'remove') await removeTarget(context, transaction, reportCase.target);
        else await showTarget(db, transaction, reportCase.target);
      }
      writeRecord();
      return reportCase;
    });

    await refreshTargetCopies(context, target);
    return {};
  }
);
