import { difference } from 'es-toolkit';

import type { Adapters } from '@/adapters/types';
import type { PetEvent } from '@/domain/events/schemas';
import type { NotificationData } from '@/domain/notifications/schemas';
import { formatNotificationBody } from '@/domain/notifications/text';
import { findObsoleteKeys, planLocalReminders } from '@/domain/reminders/reminders';
import { readDevicePreferences } from '@/lib/device-preferences';

import { useDeviceStore } from './device-store';

/** Makes the device's scheduled reminders match `events`. */
export async function reconcileLocalReminders(
  { clock, notifications }: Adapters,
  events: PetEvent[],
  reminderMinutes: number
): Promise<void> {
  const now = clock.getNow();
  const preferences = readDevicePreferences();
  const previousKeys = useDeviceStore.getState().localReminders;
  const plan = planLocalReminders({ events, reminderMinutes, previousKeys, now });

  const obsoleteKeys = difference(await notifications.getScheduledKeys(), plan.keys);
  for (const key of obsoleteKeys) await notifications.cancelNotification(key);
  for (const { key, event, dueAt } of plan.remindersToSchedule) {
    await notifications.scheduleNotification({
      key,
      dueAt,
      title: event.title,
      body: formatNotificationBody(
        {
          kind: 'reminder',
          eventStartAt: event.startAt,
          previousStartAt: null,
          timeZone: event.timeZone,
        },
        preferences
      ),
      data: { kind: 'reminder', eventId: event.id },
    });
  }
  useDeviceStore.setState({ localReminders: plan.keys });
}

/** Needs no connection, so it succeeds even when the sync that follows it fails. */
export async function cancelObsoleteReminders(
  { notifications }: Adapters,
  push: NotificationData
): Promise<void> {
  const obsoleteKeys = findObsoleteKeys(await notifications.getScheduledKeys(), push);
  for (const key of obsoleteKeys) await notifications.cancelNotification(key);
  useDeviceStore.setState(({ localReminders }) => ({
    localReminders: difference(localReminders, obsoleteKeys),
  }));
}
