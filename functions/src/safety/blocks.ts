import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { blockMemberContract, unblockMemberContract } from '@/domain/safety/contracts';

import { getBlockRef } from './collections';
import { readActiveMember } from './read-member';
import { removeRsvp } from '../attendance/apply-rsvp';
import { defineCallable } from '../core/callable';
import { getAccessRef, getEvents, getRsvps } from '../core/collections';
import type { ServerContext } from '../core/context';
import { iteratePages } from '../core/paging';

/** Adds each member to, or removes them from, the other's `hiddenUserIds`. */
function setHiddenFromEachOther(
  db: Firestore,
  transaction: Transaction,
  [firstId, secondId]: [string, string],
  isHidden: boolean
): void {
  const toChange = isHidden ? FieldValue.arrayUnion : FieldValue.arrayRemove;
  const options = { merge: true };
  transaction.set(getAccessRef(db, firstId), { hiddenUserIds: toChange(secondId) }, options);
  transaction.set(getAccessRef(db, secondId), { hiddenUserIds: toChange(firstId) }, options);
}

async function removeUpcomingRsvps(
  context: ServerContext,
  hostId: string,
  userId: string
): Promise<void> {
  const { db, now } = context;
  const events = getEvents(db).where('hostId', '==', hostId).where('endAt', '>', now);
  for await (const page of iteratePages(events)) {
    const rsvps = await db.getAll(...page.map(event => getRsvps(db, event.id).doc(userId)));
    const joinedEvents = page.filter((_event, index) => rsvps[index]?.exists);
    for (const event of joinedEvents) await removeRsvp(context, event.id, userId);
  }
}

/** A block is not a post, so a suspended member can make one. */
export const blockMember = defineCallable(
  blockMemberContract,
  { access: 'account' },
  async (context, { userId: blockedId }) => {
    const { db, now } = context;
    const blockerId = context.caller.userId;
    if (blockedId === blockerId) {
      throw new AppError('cannot_block_self', `userId ${blockedId} is the caller's own`);
    }

    await db.runTransaction(async transaction => {
      await readActiveMember(db, transaction, blockerId, 'profile_required');
      await readActiveMember(db, transaction, blockedId, 'not_found');
      const blockRef = getBlockRef(db, blockerId, blockedId);
      if ((await transaction.get(blockRef)).exists) return;
      transaction.set(blockRef, { blockerId, blockedId, createdAt: now });
      setHiddenFromEachOther(db, transaction, [blockerId, blockedId], true);
    });
    await removeUpcomingRsvps(context, blockerId, blockedId);
    await removeUpcomingRsvps(context, blockedId, blockerId);
    return {};
  }
);

export const unblockMember = defineCallable(
  unblockMemberContract,
  { access: 'account' },
  async ({ db, caller }, { userId: blockedId }) => {
    await db.runTransaction(async transaction => {
      const block = await transaction.get(getBlockRef(db, caller.userId, blockedId));
      if (!block.exists) return;
      const reverseBlock = await transaction.get(getBlockRef(db, blockedId, caller.userId));
      transaction.delete(block.ref);
      setHiddenFromEachOther(db, transaction, [caller.userId, blockedId], reverseBlock.exists);
    });
    return {};
  }
);
