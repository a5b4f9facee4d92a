import type { PetEvent } from '@/domain/events/schemas';

import { getRsvps } from '../core/collections';
import type { ServerContext } from '../core/context';
import { iteratePages } from '../core/paging';
import { type Notice, notifyUsers } from '../notifications/notify';

/** Tells the Interested members, except the one who freed the spot by becoming Interested. */
export async function notifySpotOpened(
  context: ServerContext,
  event: PetEvent,
  leavingUserId: string
): Promise<void> {
  const notice: Notice = { kind: 'capacity_available', event, dedupeKey: String(context.now) };
  const interestedRsvps = getRsvps(context.db, event.id).where('state', '==', 'interested');
  for await (const page of iteratePages(interestedRsvps)) {
    const userIds = page.map(rsvp => rsvp.id).filter(userId => userId !== leavingUserId);
    await notifyUsers(context, userIds, notice);
  }
}
