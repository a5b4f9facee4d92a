import { waitForUserId } from '@/services/devices';

import { cancelEventReminders } from './local-reminders';
import { syncDevice } from './sync-device';
import type { AppDependencies } from '../core/use-dependencies';

/** Removes the reminder of a cancelled or moved event while the app is in the background. */
export function registerNotificationTask(dependencies: AppDependencies): void {
  const { firebase, adapters } = dependencies;
  adapters.notifications.registerPushHandler(async ({ kind, eventId }) => {
    if (kind !== 'cancelled' && kind !== 'rescheduled') return;
    // This needs no connection, so it succeeds even when the system ends the task during the sync.
    await cancelEventReminders(adapters, eventId);
    await syncDevice(dependencies, await waitForUserId(firebase));
  });
}
