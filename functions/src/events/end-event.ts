import { applyCancellation, applyRemoval } from '@/domain/hosting/decisions';
import { canApplyAction } from '@/domain/hosting/transitions';

import { getEvents } from '../core/collections';
import type { ServerContext } from '../core/context';
import { changeEvents } from './store';

const APPLY_BY_ACTION = { cancel: applyCancellation, remove: applyRemoval };

async function endEvent(
  context: ServerContext,
  eventId: string,
  action: 'cancel' | 'remove'
): Promise<void> {
  const { db, now } = context;
  await changeEvents(context, async transaction => {
    const event = (await transaction.get(getEvents(db).doc(eventId))).data();
    if (!event) return [];
    return [canApplyAction(event, action, now) ? APPLY_BY_ACTION[action](event, now) : event];
  });
}

/**
 * Cancels one event and notifies its RSVP holders, without checking who asks. An event that is
 * missing, ended, cancelled or removed stays as it is, so the call is safe to repeat.
 */
export function cancelEventById(context: ServerContext, eventId: string): Promise<void> {
  return endEvent(context, eventId, 'cancel');
}

/** Like `cancelEventById`, for a removal. The caller logs the moderator's decision. */
export function removeEventById(context: ServerContext, eventId: string): Promise<void> {
  return endEvent(context, eventId, 'remove');
}
