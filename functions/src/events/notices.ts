import { differenceWith, isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { isEventFull } from '@/domain/events/capacity';
import type { EventNotice, PetEvent } from '@/domain/events/schemas';
import type { NotificationKind } from '@/domain/notifications/schemas';
import { isOpenForRsvps } from '@/domain/rsvps/rules';

import { refreshRsvpCopies } from './rsvp-copies';
import { getEvents } from '../core/collections';
import type { Endpoint, ServerContext } from '../core/context';
import { BACKGROUND_TIMEOUT_SECONDS, defineJob } from '../core/job';
import { iteratePages } from '../core/paging';
import { type Notice, notifyRsvpHolders, notifyUsers } from '../notifications/notify';

async function sendNotice(
  context: ServerContext,
  event: PetEvent,
  { kind, revision, previousStartAt, createdAt }: EventNotice
): Promise<void> {
  const hostIds = event.hostId ? [event.hostId] : [];
  function createNotice(notificationKind: NotificationKind): Notice {
    return { kind: notificationKind, event, dedupeKey: `${revision}-${createdAt}` };
  }

  switch (kind) {
    case 'approved':
      await notifyUsers(context, hostIds, createNotice(kind));
      if (!isOpenForRsvps(event, context.now)) return;
      // `updatedAt` excludes the members who joined after the approval.
      return notifyRsvpHolders(
        context,
        createNotice('confirmed'),
        rsvp => rsvp.updatedAt <= createdAt
      );
    case 'expired':
    case 'removed':
      return notifyUsers(context, hostIds, createNotice(kind));
    case 'rejected':
      await notifyUsers(context, hostIds, createNotice(kind));
      // Otherwise they would come at the new time that the reschedule announced.
      return notifyRsvpHolders(context, createNotice('on_hold'));
    case 'rescheduled':
      return notifyRsvpHolders(context, { ...createNotice(kind), previousStartAt });
    case 'cancelled':
      return notifyRsvpHolders(context, createNotice(kind));
    case 'host_comment':
      return notifyRsvpHolders(context, createNotice(kind), rsvp => rsvp.state === 'going');
    case 'spot_opened':
      if (!isOpenForRsvps(event, context.now) || isEventFull(event)) return;
      // `updatedAt` excludes the member who freed the spot by becoming Interested.
      return notifyRsvpHolders(
        context,
        createNotice('capacity_available'),
        rsvp => rsvp.state === 'interested' && rsvp.updatedAt < createdAt
      );
  }
}

/** Delivers and clears `event.unsentNotices`. Repeated and concurrent calls send nothing twice. */
export async function sendNotices(context: ServerContext, event: PetEvent): Promise<void> {
  if (event.unsentNotices.length === 0) return;
  await refreshRsvpCopies(context, event);
  for (const notice of event.unsentNotices) await sendNotice(context, event, notice);
  await getEvents(context.db)
    .doc(event.id)
    .update({ unsentNotices: FieldValue.arrayRemove(...event.unsentNotices) });
}

/** Runs outside the request, since the fan-out for a large event outlasts the app's timeout. */
export const sendNewEventNotices: Endpoint = {
  name: 'sendNewEventNotices',
  createFunction: getContext =>
    onDocumentUpdated(
      { document: 'events/{eventId}', timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
      async ({ data, params }) => {
        const before = data?.before.get('unsentNotices') ?? [];
        const after = data?.after.get('unsentNotices') ?? [];
        if (differenceWith(after, before, isEqual).length === 0) return;

        const context = await getContext();
        const event = (await getEvents(context.db).doc(params.eventId).get()).data();
        if (event) await sendNotices(context, event);
      }
    ),
};

/** Completes a fan-out whose trigger failed. */
export const sendUnsentEventNotices = defineJob(
  'sendUnsentEventNotices',
  'every 5 minutes',
  async context => {
    for await (const page of iteratePages(getEvents(context.db).where('unsentNotices', '!=', []))) {
      for (const doc of page) await sendNotices(context, doc.data());
    }
  }
);
