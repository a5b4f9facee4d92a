import { cancelEventContract } from '@/domain/hosting/contracts';
import { applyCancellation } from '@/domain/hosting/decisions';
import { canApplyAction } from '@/domain/hosting/transitions';

import { assertHost, changeEvents, readEvent, readRelatedEvents } from './store';
import { defineCallable } from '../core/callable';

export const cancelEvent = defineCallable(
  cancelEventContract,
  { access: 'account' },
  async (context, { eventId, includesFollowing }) => {
    const { db, now, caller } = context;
    const events = await changeEvents(context, async transaction => {
      const event = await readEvent(db, transaction, eventId);
      assertHost(event, caller.userId);
      const series = includesFollowing
        ? await readRelatedEvents(db, transaction, event, 'seriesId')
        : [];
      const following = series.filter(
        other =>
          other.startAt > event.startAt &&
          (other.status === 'cancelled' || canApplyAction(other, 'cancel', now))
      );
      return [event, ...following].map(occurrence =>
        occurrence.status === 'cancelled' ? occurrence : applyCancellation(occurrence, now)
      );
    });
    return { cancelledCount: events.length };
  }
);
