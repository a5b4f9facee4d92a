import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { AttendeePreview, PetEvent } from '@/domain/events/schemas';
import type { Member } from '@/domain/members/schemas';
import { computeRsvpCounts, opensSpot, type RsvpChange } from '@/domain/rsvps/rules';

import { getEvents, getRsvps } from '../core/collections';
import type { ServerContext } from '../core/context';
import { appendPreview, readPreviews } from './attendee-previews';
import { notifySpotOpened } from './notify-spot-opened';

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

/** Updates the event's counts and previews. It reads and then writes, so call it before writes. */
export async function updateAttendance(
  db: Firestore,
  transaction: Transaction,
  event: PetEvent,
  change: MemberChange
): Promise<void> {
  if (change.nextState === change.previousState) return;
  transaction.update(getEvents(db).doc(event.id), {
    ...computeRsvpCounts(event, change),
    attendeePreviews: await getNextPreviews(db, transaction, event, change),
  });
}

/**
 * Removes one member's RSVP with its share of the counts and previews, and tells Interested
 * members when a full event gains a spot. It does nothing without an RSVP, so it is safe to repeat.
 */
export async function removeRsvp(
  context: ServerContext,
  eventId: string,
  userId: string
): Promise<void> {
  const { db, now } = context;
  const reopenedEvent = await db.runTransaction(async transaction => {
    const event = (await transaction.get(getEvents(db).doc(eventId))).data();
    const rsvpRef = getRsvps(db, eventId).doc(userId);
    const rsvp = (await transaction.get(rsvpRef)).data();
    if (!rsvp) return null;

    const change = { userId, previousState: rsvp.state, nextState: null };
    if (event) await updateAttendance(db, transaction, event, change);
    transaction.delete(rsvpRef);
    return event && opensSpot(event, change, now) ? event : null;
  });
  if (reopenedEvent) await notifySpotOpened(context, reopenedEvent, userId);
}
