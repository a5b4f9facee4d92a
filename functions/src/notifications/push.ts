import { uniqBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { Device, InboxEntry } from '@/domain/notifications/schemas';
import { getReminderKey } from '@/domain/reminders/reminders';
import { formatDay, formatTime, formatZoneLabel } from '@/domain/time/format';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/local-time';
import { t } from '@/locales/translate';

import { getDevices } from './collections';
import type { ServerContext } from '../core/context';
import type { PushPayload } from '../gateways/push-sender';

/** Members write their own device documents, so the count that one push reaches is bounded. */
const MAX_DEVICE_COUNT = 10;

/** The venue's time, labelled when the device's clock shows another. */
function formatStart({ eventStartAt, timeZone }: InboxEntry, device: Device): string {
  const start = t('notifications.start', {
    day: formatDay(toLocalTime(eventStartAt, timeZone).epochDay, 'EEE d MMM'),
    time: formatTime(eventStartAt, timeZone, device),
  });
  // Members write their own device documents, so the zone can be any text.
  const deviceZone = isKnownTimeZone(device.timeZone) ? device.timeZone : 'UTC';
  const zoneLabel = formatZoneLabel(eventStartAt, timeZone, { timeZone: deviceZone });
  return zoneLabel ? `${start} ${zoneLabel}` : start;
}

function createPushPayload(entry: InboxEntry, device: Device): PushPayload {
  const { kind, eventId, eventTitle } = entry;
  const body = t(`notifications.kinds.${kind}`, { start: formatStart(entry, device) });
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
        const result = await pushSender.send(token, createPushPayload(entry, device.data()));
        if (result === 'token_rejected') await device.ref.delete();
      } catch (error) {
        logger.warn(`Pushing to ${device.ref.path} failed: ${String(error)}`);
      }
    })
  );
}
