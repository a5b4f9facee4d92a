import { applyExpiry, hasEventExpired } from '@/domain/hosting/decisions';

import { changeEvents } from './store';
import { getEvents } from '../core/collections';
import { defineJob } from '../core/job';
import { iteratePages } from '../core/paging';

/** An edited live event stays in the queue after its end, since its text is still public. */
export const expirePendingEvents = defineJob(
  'expirePendingEvents',
  'every 5 minutes',
  async context => {
    const { db, now } = context;
    const endedEvents = getEvents(db)
      .where('status', '==', 'pending')
      .where('isAwaitingReview', '==', true)
      .where('endAt', '<=', now);
    for await (const page of iteratePages(endedEvents)) {
      for (const { ref } of page) {
        await changeEvents(context, async transaction => {
          const event = (await transaction.get(ref)).data();
          const isExpired = event?.isAwaitingReview && hasEventExpired(event, now);
          return isExpired ? [applyExpiry(event, now)] : [];
        });
      }
    }
  }
);
