import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { uniqBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { InboxEntry } from '@/domain/notifications/schemas';
import { getReminderKey } from '@/domain/reminders/reminders';
import { translations } from '@/locales/en';

import type { ServerContext } from '../core/context';
import type { PushPayload } from '../gateways/push-sender';
import { getDevices } from './collections';

/** Members write their own device documents, so the count that one push reaches is bounded. */
const MAX_DEVICE_COUNT = 10;

function createPushPayload(entry: InboxEntry): PushPayload {
  const { kind, eventId, eventTitle, eventStartAt, timeZone } = entry;
  const startDate = new TZDate(eventStartAt, timeZone);
  const start = translations.notifications.start
    .replace('{{day}}', format(startDate, 'EEE d MMM'))
    .replace('{{time}}', format(startDate, startDate.getMinutes() === 0 ? 'haaa' : 'h:mmaaa'));
  const body = translations.notifications.kinds[kind].replace('{{start}}', start);
  return { title: eventTitle, body, data: { kind, eventId } };
}

function isShownLocally(entry: InboxEntry, localReminders: string[]): boolean {
  const key = getReminderKey({ id: entry.eventId, startAt: entry.eventStartAt });
  return entry.kind === 'reminder' && localReminders.includes(key);
}

/** Sends `entry` to the member's devices. A failed send is logged and not repeated. */
export async function pushInboxEntry(
  { db, pushSender }: ServerContext,
  userId: string,
  entry: InboxEntry
): Promise<void> {
  if (!pushSender) return;
  const recentDevices = getDevices(db, userId).orderBy('updatedAt', 'desc').limit(MAX_DEVICE_COUNT);
  const devices = uniqBy((await recentDevices.get()).docs, device => device.data().pushToken);

  await Promise.all(
    devices.map(async device => {
      const { platform, pushToken, localReminders } = device.data();
      if (isShownLocally(entry, localReminders)) return;
      try {
        const token = { platform, token: pushToken };
        const result = await pushSender.send(token, createPushPayload(entry));
        if (result === 'token_rejected') await device.ref.delete();
      } catch (error) {
        logger.warn(`Pushing to ${device.ref.path} failed: ${String(error)}`);
      }
    })
  );
}
