import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { queueNotice } from '@/domain/events/notices';
import type { AttendeePreview, PetEvent } from '@/domain/events/schemas';
import type { Member } from '@/domain/members/schemas';
import { computeRsvpCounts, opensSpot, type RsvpChange } from '@/domain/rsvps/rules';

import { appendPreview, readPreviews } from './attendee-previews';
import { runRsvpTransaction } from './rsvp-transaction';
import { getEvents, getRsvps } from '../core/collections';
import type { ServerContext } from '../core/context';

/** `profile` is needed only for a change to Going. */
type MemberChange = RsvpChange & { profile?: Member };

async function getNextPreviews(
  db: Firestore,
  transaction: Transaction,
  event: PetEvent,
  { userId, nextState, profile }: MemberChange
): Promise<AttendeePreview[]> {
  const previews = event.attendeePreviews;
  if (nextState === 'going' && profile) return appendPreview(previews, profile);
  const isListed = previews.some(preview => preview.userId === userId);
  return isListed ? readPreviews(db, transaction, event.id, userId) : previews;
}

/**
 * Updates the event's counts and previews, and queues the notice for a freed spot. It reads and
 * then writes, so call it before other writes.
 */
export async function updateAttendance(
  { db, now }: ServerContext,
  transaction: Transaction,
  event: PetEvent,
  change: MemberChange
): Promise<void> {
  if (change.nextState === change.previousState) return;
  const { unsentNotices } = opensSpot(event, change, now)
    ? queueNotice(event, 'spot_opened', now)
    : event;
  transaction.update(getEvents(db).doc(event.id), {
    ...computeRsvpCounts(event, change),
    attendeePreviews: await getNextPreviews(db, transaction, event, change),
    unsentNotices,
  });
}

/** Does nothing without an RSVP, so it is safe to repeat. */
export async function removeRsvp(
  context: ServerContext,
  eventId: string,
  userId: string
): Promise<void> {
  const { db } = context;
  await runRsvpTransaction(db, eventId, async transaction => {
    const event = (await transaction.get(getEvents(db).doc(eventId))).data();
    const rsvpRef = getRsvps(db, eventId).doc(userId);
    const rsvp = (await transaction.get(rsvpRef)).data();
    if (!rsvp) return;

    const change = { userId, previousState: rsvp.state, nextState: null };
    if (event) await updateAttendance(context, transaction, event, change);
    transaction.delete(rsvpRef);
  });
}
