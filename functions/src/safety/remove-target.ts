import type { Transaction } from 'firebase-admin/firestore';

import { applyRemoval } from '@/domain/hosting/decisions';
import { canApplyAction } from '@/domain/hosting/transitions';
import type { ReportTarget } from '@/domain/safety/reports';

import { readActiveMember } from './read-member';
import { writeSuspension } from './suspensions';
import type { CallContext } from '../core/callable';
import { getComments, getEvents, getPhotos } from '../core/collections';
import { readEvent } from '../events/store';
import { applyReviewChange } from '../places/apply-review';

/**
 * Removes an existing target. The status then keeps it from others, so `isHidden`, which tells the
 * author that a decision is outstanding, is cleared. It reads and then writes.
 */
export async function removeTarget(
  context: CallContext<'moderator'>,
  transaction: Transaction,
  target: ReportTarget
): Promise<void> {
  const { db, now } = context;
  switch (target.type) {
    case 'event': {
      const event = await readEvent(db, transaction, target.id);
      const removed = canApplyAction(event, 'remove', now) ? applyRemoval(event, now) : event;
      transaction.set(getEvents(db).doc(event.id), { ...removed, isHidden: false });
      return;
    }
    case 'photo':
      transaction.update(getPhotos(db).doc(target.id), { status: 'rejected', isHidden: false });
      return;
    case 'comment': {
      const commentRef = getComments(db, target.eventId).doc(target.id);
      transaction.update(commentRef, { status: 'removed', isHidden: false });
      return;
    }
    case 'review':
      return applyReviewChange(db, transaction, {
        placeId: target.placeId,
        authorId: target.id,
        update: review => review && { ...review, status: 'removed', isHidden: false },
      });
    case 'user': {
      const member = await readActiveMember(db, transaction, target.id, 'not_found');
      return writeSuspension(context, transaction, member, true);
    }
  }
}
