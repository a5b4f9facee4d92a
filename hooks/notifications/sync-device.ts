import { excludeHiddenUsers } from '@/domain/safety/block-filter';
import { readDevicePreferences } from '@/lib/device-preferences';
import { createId } from '@/lib/ids';
import { logError } from '@/lib/log';
import { assertOnline } from '@/lib/query-client';
import { createSerialRunner } from '@/lib/serial-runner';
import { releasePushToken, saveDevice } from '@/services/devices';
import { getAccessSource, getSettingsSource } from '@/services/members';
import { fetchGoingEvents } from '@/services/reminders';

import { type Registration, useDeviceStore } from './device-store';
import { reconcileLocalReminders } from './local-reminders';
import type { AppDependencies } from '../core/use-dependencies';

type Dependencies = Pick<AppDependencies, 'firebase' | 'adapters'>;

// The screen, the background task and sign-out can all start a sync.
const runSerially = createSerialRunner();

/** The local steps come first, since they work offline. */
async function detachAccount({
  firebase,
  adapters: { notifications },
}: Dependencies): Promise<void> {
  await notifications.clearNotifications();
  useDeviceStore.setState({ userId: null, localReminders: [] });

  const { registration } = useDeviceStore.getState();
  if (!registration) return;
  await notifications
    .unregisterDevice()
    .catch(error => logError('Unregistering from pushes failed', error));
  assertOnline();
  await releasePushToken(firebase, registration.pushToken);
  useDeviceStore.setState({ registration: null });
}

/** Null while the device has no token, which leaves local reminders and the inbox working. */
async function refreshRegistration({
  firebase,
  adapters,
}: Dependencies): Promise<Registration | null> {
  const previous = useDeviceStore.getState().registration;
  const token = await adapters.notifications
    .getDeviceToken()
    .catch(error => logError('Reading the push token failed', error));
  if (!token || token.pushToken === previous?.pushToken) return previous;

  if (previous) await releasePushToken(firebase, previous.pushToken);
  // A token can outlast a reinstall, and still be listed under another account.
  await releasePushToken(firebase, token.pushToken);
  const registration = { ...token, deviceId: createId() };
  useDeviceStore.setState({ registration });
  return registration;
}

async function syncAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { firebase, adapters } = dependencies;
  const isGranted = (await adapters.notifications.getPermission()) === 'granted';
  if (!isGranted && useDeviceStore.getState().userId === null) return;

  // Every read precedes the first change, so a failed read cancels no reminder.
  assertOnline();
  const settings = await getSettingsSource(firebase, userId).fetch();
  if (!settings) return;
  const events = isGranted ? await fetchGoingEvents(firebase, userId, adapters.clock.getNow()) : [];
  // A block removes the RSVPs a moment after it starts this sync.
  const hiddenUserIds = (await getAccessSource(firebase, userId).fetch())?.hiddenUserIds ?? [];
  const unblockedEvents = excludeHiddenUsers(events, hiddenUserIds, event => event.hostId);

  useDeviceStore.setState({ userId });
  await reconcileLocalReminders(adapters, unblockedEvents, settings.reminderMinutes);

  const registration = await refreshRegistration(dependencies);
  if (!registration) return;
  const { deviceId, ...token } = registration;
  const { localReminders } = useDeviceStore.getState();
  const { timeZone, uses24HourClock } = readDevicePreferences();
  await saveDevice(firebase, userId, deviceId, {
    ...token,
    timeZone,
    uses24HourClock,
    localReminders,
    updatedAt: adapters.clock.getNow(),
  });
}

/**
 * Makes the local reminders and the device document those of `userId`, or removes them for null.
 * After a rejection, the next call continues the work.
 */
export function syncDevice(dependencies: Dependencies, userId: string | null): Promise<void> {
  return runSerially(async () => {
    await useDeviceStore.persist.rehydrate();
    const stored = useDeviceStore.getState();
    const hasFormerAccount = stored.userId
      ? stored.userId !== userId
      : stored.registration !== null;
    if (hasFormerAccount) await detachAccount(dependencies);
    if (userId !== null) await syncAccount(dependencies, userId);
  });
}
