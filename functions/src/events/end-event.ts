import { applyCancellation } from '@/domain/hosting/decisions';
import { canApplyAction } from '@/domain/hosting/transitions';

import { sendNotices } from './notices';
import { changeEvents } from './store';
import { getEvents } from '../core/collections';
import type { ServerContext } from '../core/context';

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
