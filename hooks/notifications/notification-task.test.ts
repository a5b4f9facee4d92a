import { createFakeAdapters } from '@/dev/fakes/adapters';

import { useDeviceStore } from './device-store';
import { handlePush } from './notification-task';
import { syncDevice } from './sync-device';

jest.mock('./sync-device');
jest.mock('@/services/devices', () => ({ waitForUserId: async () => null }));

const KEY = '1000_walk';

let adapters;
beforeEach(() => {
  syncDevice.mockReset();
  adapters = createFakeAdapters();
  adapters.notifications.scheduled.set(KEY, { key: KEY });
  useDeviceStore.setState({ userId: 'member', localReminders: [KEY] });
});

/** Resolves with whether the push was shown. */
async function receivePush(kind, reminderKey = KEY) {
  const showPush = jest.fn();
  await handlePush({ adapters }, { kind, eventId: 'walk', reminderKey }, showPush);
  return showPush.mock.calls.length > 0;
}

it('shows a push to a signed-in member', async () => {
  expect(await receivePush('comment')).toBe(true);
});

it('shows no push after a sign-out', async () => {
  useDeviceStore.setState({ userId: null });

  expect(await receivePush('comment')).toBe(false);
});

it('finishes an offline sign-out at the first push', async () => {
  useDeviceStore.setState({ userId: null });

  await receivePush('comment');

  expect(syncDevice).toHaveBeenCalledWith({ adapters }, null);
});

it('shows no pushed reminder that the device has scheduled', async () => {
  expect(await receivePush('reminder')).toBe(false);
});

it('shows a pushed reminder whose local one was cancelled', async () => {
  await receivePush('on_hold');

  expect(await receivePush('reminder')).toBe(true);
});

it.each([
  ['pin', KEY, [KEY]],
  ['start', '2000_walk', []],
])(
  'for a new %s (%s) and a failed sync, keeps the reminders %j',
  async (_name, key, expectedKeys) => {
    syncDevice.mockRejectedValue(new Error('unreachable'));

    await expect(receivePush('rescheduled', key)).rejects.toThrow('unreachable');

    expect(await adapters.notifications.getScheduledKeys()).toEqual(expectedKeys);
  }
);
