import { difference } from 'es-toolkit';

import type { Adapters } from '@/adapters/types';
import type { PetEvent } from '@/domain/events/schemas';
import { isReminderKeyOfEvent, planLocalReminders } from '@/domain/reminders/reminders';
import { readDevicePreferences } from '@/lib/device-preferences';
import { formatNotificationBody } from '@/lib/format/notification';

import { useDeviceStore } from './device-store';

/** Makes the device's scheduled reminders match `events`. */
export async function reconcileLocalReminders(
  { clock, notifications }: Adapters,
  events: PetEvent[],
  reminderMinutes: number
): Promise<void> {
  const now = clock.getNow();
  const formatContext = { ...readDevicePreferences(), now };
  const previousKeys = useDeviceStore.getState().localReminders;
  const plan = planLocalReminders({ events, reminderMinutes, previousKeys, now });

  const obsoleteKeys = difference(await notifications.getScheduledKeys(), plan.keys);
  for (const key of obsoleteKeys) await notifications.cancelNotification(key);
  for (const { key, event, dueAt } of plan.remindersToSchedule) {
    await notifications.scheduleNotification({
      key,
      dueAt,
      title: event.title,
      body: formatNotificationBody('reminder', event, formatContext),
      data: { kind: 'reminder', eventId: event.id },
    });
  }
  useDeviceStore.setState({ localReminders: plan.keys });
}

export async function cancelEventReminders(
  { notifications }: Adapters,
  eventId: string
): Promise<void> {
  for (const key of await notifications.getScheduledKeys()) {
    if (isReminderKeyOfEvent(key, eventId)) await notifications.cancelNotification(key);
  }
}
