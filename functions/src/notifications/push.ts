import { compact, uniqBy } from 'es-toolkit';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Device, InboxEntry } from '@/domain/notifications/schemas';
import { formatNotificationBody } from '@/domain/notifications/text';
import { findObsoleteKeys, getReminderKey } from '@/domain/reminders/reminders';
import { isKnownTimeZone } from '@/domain/time/local-time';

import { getDevices, getInbox } from './collections';
import type { ServerContext } from '../core/context';
import type { PushSender } from '../gateways/push-sender';

/** Members write their own device documents, so the count that one push reaches is bounded. */
const MAX_DEVICE_COUNT = 10;

function formatPushBody(entry: InboxEntry, device: Device): string {
  // Members write their own device documents, so the zone can be any text.
  const deviceZone = isKnownTimeZone(device.timeZone) ? device.timeZone : 'UTC';
  return formatNotificationBody(entry, { ...device, timeZone: deviceZone });
}

async function pushToDevice(
  pushSender: PushSender,
  snapshot: QueryDocumentSnapshot<Device>,
  entry: InboxEntry
): Promise<void> {
  const device = snapshot.data();
  const { kind, eventId, eventTitle, eventStartAt } = entry;
  const reminderKey = getReminderKey({ id: eventId, startAt: eventStartAt });
  if (kind === 'reminder' && device.localReminders.includes(reminderKey)) return;

  const data = { kind, eventId, reminderKey };
  const obsoleteKeys = findObsoleteKeys(device.localReminders, data);
  if (obsoleteKeys.length > 0) {
    await snapshot.ref.update({ localReminders: FieldValue.arrayRemove(...obsoleteKeys) });
  }
  const result = await pushSender.send(
    { platform: device.platform, token: device.pushToken },
    { title: eventTitle, body: formatPushBody(entry, device), data }
  );
  if (result === 'token_rejected') await snapshot.ref.delete();
}

/**
 * Sends `entry` to the member's devices, or only to its `failedDeviceIds` when it has them. It
 * stores the devices that fail now, for `retryFailedPushes`.
 */
export async function pushInboxEntry(
  { db, pushSender }: ServerContext,
  userId: string,
  entry: InboxEntry
): Promise<void> {
  if (!pushSender) return;
  const recentDevices = getDevices(db, userId).orderBy('updatedAt', 'desc').limit(MAX_DEVICE_COUNT);
  const devices = uniqBy((await recentDevices.get()).docs, device =>
    device.get('pushToken')
  ).filter(({ id }) => entry.failedDeviceIds?.includes(id) ?? true);

  const results = await Promise.all(
    devices.map(async device => {
      try {
        await pushToDevice(pushSender, device, entry);
        return null;
      } catch (error) {
        logger.warn(`Pushing to ${device.ref.path} failed: ${String(error)}`);
        return device.id;
      }
    })
  );
  const failedDeviceIds = compact(results);
  if (failedDeviceIds.length === 0) return;
  await getInbox(db, userId).doc(entry.id).update({ failedDeviceIds });
}
