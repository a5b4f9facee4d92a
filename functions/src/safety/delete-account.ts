import { logger } from 'firebase-functions';

import { deleteAccountContract } from '@/domain/safety/contracts';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { anonymizeModeration } from './anonymize-moderation';
import { getAccountDeletionRef, getAccountDeletions, getSuspensions } from './collections';
import {
  eraseHostedEvents,
  eraseIndependentDocuments,
  eraseOthersBlocks,
  erasePhotos,
  eraseReviews,
  eraseRsvps,
} from './erase-content';
import { deletePhoneRecords } from '../accounts/phone-codes';
import { defineCallable } from '../core/callable';
import { getAccessRef, getMembers } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineJob } from '../core/job';
import { iteratePages } from '../core/paging';

const DELETION_TIMEOUT_SECONDS = 540;

/** Longer than the callable can run, so the job does not work beside it. */
export const DELETION_RESUME_DELAY_MS = 10 * MINUTE_MS;

/** Longer than the hour for which the account's last ID token stays valid. */
export const DELETION_RECORD_LIFETIME_MS = 2 * HOUR_MS;

/** The profile goes first: without it, callables refuse posts once `private/access` is gone too. */
async function eraseMemberDocuments({ db }: ServerContext, userId: string): Promise<void> {
  const profileRef = getMembers(db).doc(userId);
  await profileRef.delete();
  await db.recursiveDelete(profileRef);
}

async function eraseLogin(context: ServerContext, userId: string): Promise<void> {
  const [user] = (await context.auth.getUsers([{ uid: userId }])).users;
  if (!user) return;
  if (user.phoneNumber) await deletePhoneRecords(context, user.phoneNumber);
  await context.auth.deleteUser(userId);
}

const DELETION_STEPS = [
  eraseHostedEvents,
  eraseRsvps,
  eraseReviews,
  erasePhotos,
  eraseIndependentDocuments,
  eraseOthersBlocks,
  anonymizeModeration,
  eraseMemberDocuments,
  eraseLogin,
];

/** Records the deletion, which stops the account's writes, and then runs every step. */
async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  const { db, now } = context;
  const deletionRef = getAccountDeletionRef(db, userId);
  await db
    .batch()
    .set(deletionRef, { userId, updatedAt: now })
    .set(getAccessRef(db, userId), { isSuspended: true }, { merge: true })
    .delete(getSuspensions(db).doc(userId))
    .commit();
  for (const runStep of DELETION_STEPS) await runStep(context, userId);
  await deletionRef.set({ userId: null, updatedAt: now });
}

export const deleteAccount = defineCallable(
  deleteAccountContract,
  { access: 'account', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  async context => {
    await eraseAccount(context, context.caller.userId);
    return {};
  }
);

/** Finishes interrupted deletions, and drops the records of finished ones. */
export const resumeAccountDeletions = defineJob(
  'resumeAccountDeletions',
  'every 15 minutes',
  async context => {
    const { db, now } = context;
    const deletions = getAccountDeletions(db).where(
      'updatedAt',
      '<=',
      now - DELETION_RESUME_DELAY_MS
    );
    for await (const page of iteratePages(deletions)) {
      for (const deletion of page) {
        const { userId, updatedAt } = deletion.data();
        if (userId !== null) {
          await eraseAccount(context, userId).catch(error =>
            logger.error(`Resuming account deletion ${deletion.id} failed`, error)
          );
        } else if (updatedAt <= now - DELETION_RECORD_LIFETIME_MS) {
          await deletion.ref.delete();
        }
      }
    }
  }
);
