import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createNativeNotifications } from './native';

jest.mock('@/lib/log');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/registerTaskAsync'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { kind: 'cancelled', eventId: 'walk' };
const PAYLOAD = { title: 'Walk', body: 'Cancelled.', data: DATA };
const PUSH = { data: { dataString: JSON.stringify(Platform.OS === 'android' ? PAYLOAD : DATA) } };
const adapter = createNativeNotifications();

function createResponse(data) {
  return { notification: { date: 1000, request: { identifier: 'first', content: { data } } } };
}

function runPushTask(onPush, payload) {
  adapter.registerPushHandler(onPush);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask({ data: payload });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(1000);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await adapter.getPermission()).toBe(expected);
});

it('creates the channel on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await adapter.getPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['events'] : []);
});

it('returns the native token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await adapter.getDeviceToken()).toEqual({ platform: Platform.OS, pushToken: 'abc' });
});

it('schedules under the key, with a date trigger on the channel', async () => {
  const content = { title: 'Walk', body: 'Starts soon.', data: DATA };

  await adapter.scheduleNotification({ ...content, key: 'first', dueAt: 5000 });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { ...content, sound: true },
    trigger: { type: 'date', date: 5000, channelId: 'events' },
  });
});

it('delays a notification that became due while it was being scheduled', async () => {
  await adapter.scheduleNotification({ key: 'first', dueAt: 900 });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(3000);
});

it('reports the tap that started the app once, though the listener repeats it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse(DATA));
  const onTap = jest.fn();

  adapter.subscribeToTaps(onTap);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(DATA));

  expect(onTap.mock.calls).toEqual([[DATA]]);
});

it('clears the last response, so that the next start does not repeat the tap', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse(DATA));

  adapter.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores a tap whose eventId is not an id', () => {
  const response = createResponse({ ...DATA, eventId: '../settings' });
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const onTap = jest.fn();

  adapter.subscribeToTaps(onTap);

  expect(onTap).not.toHaveBeenCalled();
});

it('passes the data of a background push to the handler', async () => {
  const onPush = jest.fn();

  await runPushTask(onPush, PUSH);

  expect(onPush.mock.lastCall[0]).toEqual(DATA);
});

it('shows a push on the channel on Android, and leaves it to the system on iOS', async () => {
  await runPushTask((_data, showPush) => showPush?.(), PUSH);

  const request = { content: { ...PAYLOAD, sound: true }, trigger: { channelId: 'events' } };
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [[request]] : []
  );
});

it('does not treat a tap as a push', async () => {
  const onPush = jest.fn();

  await runPushTask(onPush, { ...createResponse(DATA), actionIdentifier: 'default' });

  expect(onPush).not.toHaveBeenCalled();
});

it('reports a rejected handler as a failed task', async () => {
  const onPush = jest.fn().mockRejectedValue(new Error('unreachable'));

  const result = await runPushTask(onPush, PUSH);

  expect(result).toBe(Notifications.BackgroundNotificationTaskResult.Failed);
});
