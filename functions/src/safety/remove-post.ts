import { AppError } from '@/domain/core/errors';
import { removePostContract } from '@/domain/moderation/contracts';
import { getTargetPath } from '@/domain/safety/reports';

import { prepareDecisionRecord } from './record-decision';
import { removeTarget } from './remove-target';
import { readTarget, refreshTargetCopies } from './targets';
import { defineCallable } from '../core/callable';

/** Needs no report. A post that is not published stays as it is, so a retry logs nothing. */
export const removePost = defineCallable(
  removePostContract,
  { access: 'moderator' },
  async (context, { target }) => {
    const { db } = context;
    await db.runTransaction(async transaction => {
      const summary = await readTarget(db, transaction, target);
      if (!summary) throw new AppError('not_found', `${getTargetPath(target)} does not exist`);
      if (!summary.isPublished) return;
      const subject = { ...summary, target };
      const writeRecord = await prepareDecisionRecord(context, transaction, subject, 'remove');
      await removeTarget(context, transaction, target);
      writeRecord();
    });
    await refreshTargetCopies(context, target);
    return {};
  }
);
