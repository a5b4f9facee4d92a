import type { NotificationData, NotificationKind } from '@/domain/notifications/schemas';
import { waitForUserId } from '@/services/devices';

import { useDeviceStore } from './device-store';
import { cancelObsoleteReminders } from './local-reminders';
import { syncDevice } from './sync-device';
import type { AppDependencies } from '../core/use-dependencies';

const SCHEDULE_CHANGE_KINDS: NotificationKind[] = [
  'cancelled',
  'rescheduled',
  'confirmed',
  'on_hold',
];

/** Also runs when the app has no screen. `showPush` is absent when the system shows the push. */
export async function handlePush(
  dependencies: Pick<AppDependencies, 'firebase' | 'adapters'>,
  push: NotificationData,
  showPush?: () => Promise<void>
): Promise<void> {
  if (!useDeviceStore.persist.hasHydrated()) await useDeviceStore.persist.rehydrate();
  const { userId, localReminders } = useDeviceStore.getState();
  // After an offline sign-out, the server keeps pushing until a sync releases the token.
  const isSignedOut = userId === null;
  // The server also pushes a reminder that this device scheduled but failed to record.
  const isDuplicate = push.kind === 'reminder' && localReminders.includes(push.reminderKey ?? '');
  if (!isSignedOut && !isDuplicate) await showPush?.();

  if (!isSignedOut && !SCHEDULE_CHANGE_KINDS.includes(push.kind)) return;
  await cancelObsoleteReminders(dependencies.adapters, push);
  await syncDevice(dependencies, await waitForUserId(dependencies.firebase));
}

export function registerNotificationTask(dependencies: AppDependencies): void {
  dependencies.adapters.notifications.registerPushHandler((push, showPush) =>
    handlePush(dependencies, push, showPush)
  );
}
