import { cancelEventContract } from '@/domain/hosting/contracts';
import { applyCancellation } from '@/domain/hosting/decisions';
import { canApplyAction } from '@/domain/hosting/transitions';

import { sendNotices } from './notices';
import { assertHost, changeEvents, readEvent, readRelatedEvents } from './store';
import { defineCallable } from '../core/callable';
import { getEvents } from '../core/collections';
import type { ServerContext } from '../core/context';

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

/**
 * Cancels one event and notifies its RSVP holders, without checking who asks. An event that is
 * missing, ended, cancelled or removed stays as it is, so the call is safe to repeat.
 */
export async function cancelEventById(context: ServerContext, eventId: string): Promise<void> {
  const { db, now } = context;
  const [cancelled] = await changeEvents(context, async transaction => {
    const event = (await transaction.get(getEvents(db).doc(eventId))).data();
    if (!event) return [];
    return [canApplyAction(event, 'cancel', now) ? applyCancellation(event, now) : event];
  });
  // The caller may delete the event next, before the trigger has read it.
  if (cancelled) await sendNotices(context, cancelled);
}
