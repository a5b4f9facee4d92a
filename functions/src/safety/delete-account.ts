import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';

import { deleteAccountContract } from '@/domain/safety/contracts';
import { MINUTE_MS } from '@/domain/time/durations';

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
import type { Endpoint, ServerContext } from '../core/context';
import { BACKGROUND_TIMEOUT_SECONDS, defineJob } from '../core/job';
import { iteratePages } from '../core/paging';

/** Longer than the hour of the account's last ID token plus the longest function timeout. */
export const DELETION_RECORD_LIFETIME_MS = 75 * MINUTE_MS;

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
  await context.auth.deleteUser(userId).catch(error => {
    // `deleteAccount` and the trigger that it starts run this step concurrently.
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

const DELETION_STEPS = [
  eraseLogin,
  eraseHostedEvents,
  eraseRsvps,
  eraseReviews,
  erasePhotos,
  eraseIndependentDocuments,
  eraseOthersBlocks,
  anonymizeModeration,
  eraseMemberDocuments,
];

export async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  for (const runStep of DELETION_STEPS) await runStep(context, userId);
}

/** Locks the account and deletes its login. The rest can outlast the app's request timeout. */
export const deleteAccount = defineCallable(
  deleteAccountContract,
  { access: 'account' },
  async context => {
    const { db, now } = context;
    const { userId } = context.caller;
    await db.runTransaction(async transaction => {
      const deletion = await transaction.get(getAccountDeletionRef(db, userId));
      if (deletion.exists) return;
      transaction.set(deletion.ref, { userId, requestedAt: now });
      transaction.set(getAccessRef(db, userId), { isSuspended: true }, { merge: true });
      transaction.delete(getSuspensions(db).doc(userId));
    });
    await eraseLogin(context, userId);
    return {};
  }
);

export const eraseDeletedAccount: Endpoint = {
  name: 'eraseDeletedAccount',
  createFunction: getContext =>
    onDocumentCreated(
      {
        document: 'accountDeletions/{id}',
        retry: true,
        timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS,
      },
      async ({ data }) => {
        if (data) await eraseAccount(await getContext(), data.get('userId'));
      }
    ),
};

/**
 * Erases each recently deleted account again: a request that was authorized before the deletion can
 * commit after its step has run. A record goes only after a complete run at the end of its lifetime.
 */
export const sweepDeletedAccounts = defineJob(
  'sweepDeletedAccounts',
  'every 15 minutes',
  async context => {
    const { db, now } = context;
    for await (const page of iteratePages(getAccountDeletions(db).orderBy('requestedAt'))) {
      for (const deletion of page) {
        const { userId, requestedAt } = deletion.data();
        try {
          await eraseAccount(context, userId);
          if (now - requestedAt >= DELETION_RECORD_LIFETIME_MS) await deletion.ref.delete();
        } catch (error) {
          logger.error(`Sweeping account deletion ${deletion.id} failed`, error);
        }
      }
    }
  }
);
