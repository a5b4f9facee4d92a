import { truncate } from 'es-toolkit/compat';
import type { Transaction } from 'firebase-admin/firestore';

import type { ReportCase, ReportDecision } from '@/domain/moderation/report-cases';

import { getReportCaseRef, getReports } from './collections';
import type { CallContext } from '../core/callable';
import { logModeration } from '../core/moderation-log';

export const STATUS_BY_DECISION = { dismiss: 'dismissed', remove: 'actioned' } as const;
const MAX_SUMMARY_LENGTH = 120;

/** Makes the reads for logging `decision` and closing any open case, and returns the writes. */
export async function prepareDecisionRecord(
  context: CallContext<'moderator'>,
  transaction: Transaction,
  { target, ownerId, excerpt }: Pick<ReportCase, 'target' | 'ownerId' | 'excerpt'>,
  decision: ReportDecision
): Promise<() => void> {
  const { db, caller } = context;
  const status = STATUS_BY_DECISION[decision];
  const caseRef = getReportCaseRef(db, target);
  const isCaseOpen = (await transaction.get(caseRef)).data()?.status === 'open';
  const openReports = await transaction.get(
    getReports(db).where('caseId', '==', caseRef.id).where('status', '==', 'open')
  );

  return function writeRecord() {
    for (const { ref } of openReports.docs) transaction.update(ref, { status });
    if (isCaseOpen) {
      const counts = { openReportCount: 0, newReporterCount: 0 };
      transaction.update(caseRef, { status, moderatorId: caller.userId, ...counts });
    }
    // The log shows the owner's name itself.
    const firstLine = target.type === 'user' ? '' : excerpt.split('\n')[0];
    logModeration(context, transaction, {
      action: decision,
      targetType: target.type,
      targetId: target.id,
      targetOwnerId: ownerId,
      summary: truncate(firstLine, { length: MAX_SUMMARY_LENGTH, omission: '…' }),
    });
  };
}
