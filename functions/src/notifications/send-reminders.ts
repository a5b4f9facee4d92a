import { groupBy } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import { getReminder, getReminderKey, REMINDER_LEAD_MINUTES } from '@/domain/reminders/reminders';
import type { Rsvp } from '@/domain/rsvps/schemas';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { notifyUsers } from './notify';
import { getAllRsvps, getEvents, getSettingsRef } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineJob } from '../core/job';
import { iteratePages } from '../core/paging';

const JOB_STATE_PATH = 'jobState/sendDueReminders';

/** Ends a run before the next one starts, so a backlog does not delay the shortest lead time. */
export const RUN_TIME_LIMIT_MS = 45 * SECOND_MS;

/** The last RSVP that a lead time has covered. Without `rsvpPath`, all of that start are covered. */
type Cursor = [eventStartAt: number, rsvpPath?: string];

async function remindAttendees(
  context: ServerContext,
  eventId: string,
  rsvps: Rsvp[]
): Promise<void> {
  const { db, now } = context;
  const event = (await getEvents(db).doc(eventId).get()).data();
  if (!event) return;

  const settings = await db.getAll(...rsvps.map(({ userId }) => getSettingsRef(db, userId)));
  const userIds = rsvps
    .filter((_rsvp, index) => {
      const reminder = getReminder(event, settings[index]?.get('reminderMinutes') ?? 0, now);
      return reminder !== null && reminder.dueAt <= now;
    })
    .map(({ userId }) => userId);
  const dedupeKey = getReminderKey(event);
  await notifyUsers(context, userIds, { kind: 'reminder', event, dedupeKey });
}

function getDueRsvps({ db, now }: ServerContext, maxStartAt: number, stored: Cursor): Query<Rsvp> {
  // A clock that was set back leaves the cursor ahead, and the run then covers its own interval.
  const cursor: Cursor = stored[0] < maxStartAt ? stored : [maxStartAt - MINUTE_MS];
  return getAllRsvps(db)
    .where('state', '==', 'going')
    .where('eventStartAt', '<=', maxStartAt)
    .orderBy('eventStartAt')
    .orderBy(FieldPath.documentId())
    .startAfter(...(cursor[0] > now ? cursor : [now]));
}

/** Reminds one page of RSVPs at a time, and yields the cursor after each. */
async function* remindInPages(
  context: ServerContext,
  leadMinutes: number,
  stored: Cursor = [0]
): AsyncGenerator<Cursor> {
  const maxStartAt = context.now + leadMinutes * MINUTE_MS;
  for await (const page of iteratePages(getDueRsvps(context, maxStartAt, stored))) {
    const rsvps = page.map(rsvp => rsvp.data());
    const groups = Object.entries(groupBy(rsvps, ({ eventId }) => eventId));
    await Promise.all(groups.map(([eventId, group]) => remindAttendees(context, eventId, group)));
    const last = page.at(-1);
    if (last) yield [last.data().eventStartAt, last.ref.path];
  }
  yield [maxStartAt];
}

/**
 * Reads an RSVP only when its event passes one of `REMINDER_LEAD_MINUTES`, shortest first. A member
 * whose own lead time passed earlier, such as before they chose Going, is reminded at the next one.
 * The next run continues what a failure or the time limit leaves.
 */
export const sendDueReminders = defineJob('sendDueReminders', 'every 1 minutes', async context => {
  const deadline = performance.now() + RUN_TIME_LIMIT_MS;
  const stateRef = context.db.doc(JOB_STATE_PATH);
  const cursors: Record<number, Cursor> = (await stateRef.get()).get('cursors') ?? {};
  try {
    for (const leadMinutes of REMINDER_LEAD_MINUTES) {
      for await (const cursor of remindInPages(context, leadMinutes, cursors[leadMinutes])) {
        cursors[leadMinutes] = cursor;
        if (performance.now() > deadline) return;
      }
    }
  } finally {
    await stateRef.set({ cursors });
  }
});
