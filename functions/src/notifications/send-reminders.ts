import { groupBy } from 'es-toolkit';

import { getReminder, getReminderKey, REMINDER_LEAD_MINUTES } from '@/domain/reminders/reminders';
import type { Rsvp } from '@/domain/rsvps/schemas';
import { MINUTE_MS } from '@/domain/time/durations';

import { notifyUsers } from './notify';
import { getAllRsvps, getEvents, getSettingsRef } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineJob } from '../core/job';
import { iteratePages } from '../core/paging';

const JOB_STATE_PATH = 'jobState/sendDueReminders';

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

/**
 * Reads an RSVP only when its event passes one of `REMINDER_LEAD_MINUTES`. A member whose own lead
 * time passed earlier, such as before they chose Going, is reminded at the next one.
 */
export const sendDueReminders = defineJob('sendDueReminders', 'every 1 minutes', async context => {
  const { db, now } = context;
  const stateRef = db.doc(JOB_STATE_PATH);
  const lastRunAt: number = (await stateRef.get()).get('lastRunAt') ?? 0;
  // A run covers at least its own interval, even when `lastRunAt` is ahead of this clock.
  const periodStartAt = Math.min(lastRunAt, now - MINUTE_MS);

  for (const leadMinutes of REMINDER_LEAD_MINUTES) {
    const leadMs = leadMinutes * MINUTE_MS;
    const query = getAllRsvps(db)
      .where('state', '==', 'going')
      .where('eventStartAt', '>', Math.max(now, periodStartAt + leadMs))
      .where('eventStartAt', '<=', now + leadMs)
      .orderBy('eventStartAt');
    for await (const page of iteratePages(query)) {
      const rsvps = page.map(rsvp => rsvp.data());
      const groups = Object.entries(groupBy(rsvps, ({ eventId }) => eventId));
      await Promise.all(groups.map(([eventId, group]) => remindAttendees(context, eventId, group)));
    }
  }
  await stateRef.set({ lastRunAt: now });
});
