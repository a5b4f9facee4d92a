import type { DocumentData, Query } from 'firebase-admin/firestore';

import { getReportCases, getReports } from './collections';
import type { ServerContext } from '../core/context';
import { getModerationLog } from '../core/moderation-log';
import { iteratePages } from '../core/paging';

async function updateResults(query: Query, fields: DocumentData): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.update(ref, fields);
    await batch.commit();
  }
}

/** An event can outlive its host, so its case stays. Every other target is deleted. */
async function anonymizeCasesAgainst({ db }: ServerContext, userId: string): Promise<void> {
  for await (const page of iteratePages(getReportCases(db).where('ownerId', '==', userId))) {
    for (const reportCase of page) {
      const reports = getReports(db).where('caseId', '==', reportCase.id);
      await updateResults(reports, { targetId: null, note: '' });
      if (reportCase.data().target.type === 'event') {
        await reportCase.ref.update({ ownerId: null });
      } else {
        await updateResults(reports.where('status', '==', 'open'), { status: 'actioned' });
        await reportCase.ref.delete();
      }
    }
  }
}

/** Notes and summaries are free text that can name the member, so they are cleared too. */
export async function anonymizeModeration(context: ServerContext, userId: string): Promise<void> {
  const { db } = context;
  await anonymizeCasesAgainst(context, userId);
  await updateResults(getReports(db).where('reporterId', '==', userId), {
    reporterId: null,
    note: '',
  });
  await updateResults(getModerationLog(db).where('targetOwnerId', '==', userId), {
    targetOwnerId: null,
    targetId: '',
    summary: '',
  });
  for (const collection of [getReportCases(db), getModerationLog(db)]) {
    await updateResults(collection.where('moderatorId', '==', userId), { moderatorId: null });
  }
}
