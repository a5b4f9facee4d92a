import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { PetEvent } from '@/domain/events/schemas';
import { updateEventContract } from '@/domain/hosting/contracts';
import { applyEdit } from '@/domain/hosting/edit';
import { isRejectedWithSeries, resolveFollowingTimings } from '@/domain/hosting/resubmission';
import { resolveEditedTiming } from '@/domain/hosting/schedule';

import { resolveDraft } from './resolve-draft';
import { assertHost, changeEvents, readEvent, readRelatedEvents } from './store';
import { defineCallable } from '../core/callable';
import { consumeRateLimits } from '../core/rate-limit';

/** The later dates that were rejected together with `event`, soonest first. */
async function readRejectedFollowing(
  db: Firestore,
  transaction: Transaction,
  event: PetEvent
): Promise<PetEvent[]> {
  if (!isRejectedWithSeries(event)) return [];
  const group = await readRelatedEvents(db, transaction, event, 'reviewGroupId');
  return group.filter(({ startAt }) => startAt > event.startAt);
}

export const updateEvent = defineCallable(
  updateEventContract,
  { access: 'member' },
  async (context, { eventId, draft }) => {
    const { db, now, caller } = context;
    const [{ status }] = await changeEvents<[PetEvent, ...PetEvent[]]>(
      context,
      async transaction => {
        const event = await readEvent(db, transaction, eventId);
        assertHost(event, caller.userId);
        const timing = resolveEditedTiming(event, draft, now);
        const following = await readRejectedFollowing(db, transaction, event);
        const { details, cover } = await resolveDraft(context, transaction, draft, event);
        const edited = applyEdit(event, { ...details, ...timing }, cover, now);
        if (edited.revision !== event.revision) {
          await consumeRateLimits(context, transaction, [
            { name: 'event_submissions', subject: caller.userId },
          ]);
        }
        if (following.length === 0) return [edited];

        const group = { reviewGroupId: eventId, occurrenceCount: following.length + 1 };
        const resubmitted = resolveFollowingTimings(event, following, draft, now).map(later => ({
          ...applyEdit(later.occurrence, { ...details, ...later.timing }, cover, now),
          ...group,
        }));
        return [{ ...edited, ...group }, ...resubmitted];
      }
    );
    return { status };
  }
);
