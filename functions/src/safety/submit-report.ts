import { AppError } from '@/domain/core/errors';
import { isHiddenByReports, type ReportCase } from '@/domain/moderation/report-cases';
import { submitReportContract } from '@/domain/safety/contracts';
import { getTargetPath } from '@/domain/safety/reports';

import { getReportCaseRef, getReports } from './collections';
import { prepareVisibilityChange, readTarget, refreshTargetCopies } from './targets';
import { defineCallable } from '../core/callable';
import { consumeRateLimits } from '../core/rate-limit';

function addReport(reportCase: ReportCase, isNewReporter: boolean): ReportCase {
  return {
    ...reportCase,
    openReportCount: reportCase.openReportCount + 1,
    newReporterCount: reportCase.newReporterCount + Number(isNewReporter),
  };
}

/** A member has one open report on a target, so a repeated request only updates its text. */
export const submitReport = defineCallable(
  submitReportContract,
  { access: 'member' },
  async (context, { target, reason, note }) => {
    const { db, now } = context;
    const reporterId = context.caller.userId;
    const caseRef = getReportCaseRef(db, target);

    const updatedCase = await db.runTransaction(async transaction => {
      const storedCase = (await transaction.get(caseRef)).data();
      const summary = await readTarget(db, transaction, target);
      if (!summary?.isPublished) {
        throw new AppError('not_found', `${getTargetPath(target)} is missing or not published`);
      }
      if (summary.ownerId === reporterId) {
        throw new AppError('cannot_report_own', `User ${reporterId} owns ${getTargetPath(target)}`);
      }

      const ownReports = await transaction.get(
        getReports(db).where('caseId', '==', caseRef.id).where('reporterId', '==', reporterId)
      );
      const openReport = ownReports.docs.find(report => report.data().status === 'open');
      if (openReport) {
        transaction.update(openReport.ref, { reason, note: note || openReport.data().note });
        return storedCase;
      }

      const emptyCase: ReportCase = {
        id: caseRef.id,
        target,
        ownerId: summary.ownerId,
        excerpt: summary.excerpt,
        status: 'open',
        openReportCount: 0,
        newReporterCount: 0,
        moderatorId: null,
        openedAt: now,
      };
      const openCase = storedCase?.status === 'open' ? storedCase : emptyCase;
      const reportCase = addReport(openCase, ownReports.empty);
      const hideTarget = isHiddenByReports(reportCase)
        ? await prepareVisibilityChange(db, transaction, target, true)
        : null;
      await consumeRateLimits(context, transaction, [{ name: 'reports', subject: reporterId }]);

      hideTarget?.();
      transaction.set(caseRef, reportCase);
      const reportRef = getReports(db).doc();
      transaction.set(reportRef, {
        id: reportRef.id,
        caseId: caseRef.id,
        reporterId,
        targetType: target.type,
        targetId: target.id,
        reason,
        note,
        status: 'open',
        createdAt: now,
      });
      return reportCase;
    });
    // Also on a repeated request, since the first may have failed after its commit.
    if (updatedCase && isHiddenByReports(updatedCase)) await refreshTargetCopies(context, target);
    return {};
  }
);
