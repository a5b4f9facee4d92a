import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/core/errors';
import { queueNotice } from '@/domain/events/notices';
import type { PetEvent } from '@/domain/events/schemas';
import {
  approveEventContract,
  rejectEventContract,
  removeEventContract,
} from '@/domain/hosting/contracts';
import { applyApproval, applyRejection, applyRemoval } from '@/domain/hosting/decisions';

import { getRejectionRef } from './rejections';
import { changeEvents, readEvent, readRelatedEvents } from './store';
import { type CallContext, defineCallable } from '../core/callable';
import { hasLoggedDecision, logModeration } from '../core/moderation-log';

const STATUS_BY_ACTION = { approve: 'live', reject: 'rejected', remove: 'removed' } as const;

interface Decision {
  action: keyof typeof STATUS_BY_ACTION;
  eventId: string;
  /** The revision that the moderator read. A removal applies to any. */
  revision?: number;
  /** Only for a rejection. Any other decision deletes the stored one. */
  reason?: string;
  /** Only the first occurrence queues notices. The others were never live, so have no RSVPs. */
  applyDecision: (occurrence: PetEvent, isFirst: boolean) => PetEvent;
}

/** Passes for a retry by the moderator who made this decision. */
async function assertOwnDecision(
  context: CallContext<'moderator'>,
  transaction: Transaction,
  event: PetEvent,
  action: Decision['action']
): Promise<void> {
  if (event.status === 'cancelled' || event.status === 'pending') {
    throw new AppError('event_closed', `Event ${event.id} was cancelled or has expired`);
  }
  const isLogged = await hasLoggedDecision(context, transaction, { targetId: event.id, action });
  if (!isLogged || event.status !== STATUS_BY_ACTION[action]) {
    throw new AppError('already_decided', `Event ${event.id} already has status ${event.status}`);
  }
}

/** Applies the decision to the event and to the rest of its review group. */
async function decideEvent(
  context: CallContext<'moderator'>,
  { action, eventId, revision, reason, applyDecision }: Decision
): Promise<Record<string, never>> {
  await changeEvents(context, async transaction => {
    const event = await readEvent(context.db, transaction, eventId);
    if (revision !== undefined && revision !== event.revision) {
      const message = `revision ${revision} of event ${eventId} was replaced by ${event.revision}`;
      throw new AppError('event_revision_changed', message);
    }
    const isClosed = action === 'remove' ? event.status === 'removed' : !event.isAwaitingReview;
    if (isClosed) {
      await assertOwnDecision(context, transaction, event, action);
      return [];
    }

    const group = await readRelatedEvents(context.db, transaction, event, 'reviewGroupId');
    logModeration(context, transaction, {
      action,
      targetType: 'event',
      targetId: eventId,
      targetOwnerId: event.hostId,
      summary: reason ? `${event.title}: ${reason}` : event.title,
    });
    for (const { id, hostId } of group) {
      if (hostId === null) continue;
      const rejectionRef = getRejectionRef(context.db, hostId, id);
      if (reason) transaction.set(rejectionRef, { reason });
      else transaction.delete(rejectionRef);
    }
    return group.map((occurrence, index) => applyDecision(occurrence, index === 0));
  });
  return {};
}

export const approveEvent = defineCallable(
  approveEventContract,
  { access: 'moderator' },
  (context, input) =>
    decideEvent(context, {
      ...input,
      action: 'approve',
      applyDecision(event, isFirst) {
        const approved = applyApproval(event, context.now);
        return isFirst && event.status === 'pending'
          ? queueNotice(approved, 'approved', context.now)
          : approved;
      },
    })
);

export const rejectEvent = defineCallable(
  rejectEventContract,
  { access: 'moderator' },
  (context, input) =>
    decideEvent(context, {
      ...input,
      action: 'reject',
      applyDecision(event, isFirst) {
        const rejected = applyRejection(event, context.now);
        return isFirst ? queueNotice(rejected, 'rejected', context.now) : rejected;
      },
    })
);

export const removeEvent = defineCallable(
  removeEventContract,
  { access: 'moderator' },
  (context, input) =>
    decideEvent(context, {
      ...input,
      action: 'remove',
      applyDecision(event, isFirst) {
        const removed = applyRemoval(event, context.now);
        return isFirst ? removed : { ...removed, unsentNotices: [] };
      },
    })
);
