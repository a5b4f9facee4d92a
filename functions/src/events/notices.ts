import { isMatch } from 'es-toolkit/compat';
import { FieldValue } from 'firebase-admin/firestore';

import type { EventNotice, PetEvent } from '@/domain/events/schemas';
import type { NotificationKind } from '@/domain/notifications/schemas';
import type { Rsvp } from '@/domain/rsvps/schemas';

import { getEvents, getRsvps } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineJob } from '../core/job';
import { iteratePages } from '../core/paging';
import { type Notice, notifyRsvpHolders, notifyUsers } from '../notifications/notify';

function getRsvpCopies(event: PetEvent): Pick<Rsvp, 'eventStartAt' | 'eventEndAt' | 'eventStatus'> {
  return { eventStartAt: event.startAt, eventEndAt: event.endAt, eventStatus: event.status };
}

async function refreshRsvpCopies({ db }: ServerContext, event: PetEvent): Promise<void> {
  const expectedCopies = getRsvpCopies(event);
  for await (const page of iteratePages(getRsvps(db, event.id))) {
    const staleRefs = page.filter(doc => !isMatch(doc.data(), expectedCopies)).map(doc => doc.ref);
    if (staleRefs.length === 0) continue;

    // The event may have changed again, and a member may have withdrawn, since they were read.
    await db.runTransaction(async transaction => {
      const latestEvent = (await transaction.get(getEvents(db).doc(event.id))).data() ?? event;
      const rsvps = await transaction.getAll(...staleRefs);
      for (const { ref, exists } of rsvps) {
        if (exists) transaction.update(ref, getRsvpCopies(latestEvent));
      }
    });
  }
}

async function sendNotice(
  context: ServerContext,
  event: PetEvent,
  { kind, revision }: EventNotice
): Promise<void> {
  const hostIds = event.hostId ? [event.hostId] : [];
  function createNotice(notificationKind: NotificationKind): Notice {
    return { kind: notificationKind, event, dedupeKey: `revision-${revision}` };
  }

  switch (kind) {
    case 'approved':
      return notifyUsers(context, hostIds, createNotice(kind));
    case 'rejected':
      await notifyUsers(context, hostIds, createNotice(kind));
      // Otherwise they would come at the new time that the reschedule announced.
      return notifyRsvpHolders(context, createNotice('cancelled'));
    case 'rescheduled':
    case 'cancelled':
      return notifyRsvpHolders(context, createNotice(kind));
    case 'capacity_raised':
      return notifyRsvpHolders(context, createNotice('capacity_available'), {
        state: 'interested',
      });
    case 'removed':
      await notifyUsers(context, hostIds, createNotice('cancelled'));
      return notifyRsvpHolders(context, createNotice('cancelled'));
    case 'status_changed':
      return;
  }
}

/** Call it after every commit to `event`, and for a repeated request. It sends nothing twice. */
export async function sendNotices(context: ServerContext, event: PetEvent): Promise<void> {
  if (event.unsentNotices.length === 0) return;
  await refreshRsvpCopies(context, event);
  for (const notice of event.unsentNotices) await sendNotice(context, event, notice);
  await getEvents(context.db)
    .doc(event.id)
    .update({ unsentNotices: FieldValue.arrayRemove(...event.unsentNotices) });
}

/** Completes a fan-out whose request failed and was never repeated. */
export const sendUnsentEventNotices = defineJob(
  'sendUnsentEventNotices',
  'every 5 minutes',
  async context => {
    for await (const page of iteratePages(getEvents(context.db).where('unsentNotices', '!=', []))) {
      for (const doc of page) await sendNotices(context, doc.data());
    }
  }
);
