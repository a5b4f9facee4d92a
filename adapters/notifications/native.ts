import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import {
  type NotificationData,
  notificationDataSchema,
  pushPayloadSchema,
} from '@/domain/notifications/schemas';
import { logError } from '@/lib/log';
import { t } from '@/locales/translate';

import type { NotificationPermission, NotificationsAdapter, PushHandler } from './types';

/** Also `defaultChannel` in `app.config.js`. */
const CHANNEL_ID = 'events';
const PUSH_TASK_NAME = 'outpaw.push';

/** iOS does not settle a token request while it cannot reach APNs. */
const TOKEN_TIMEOUT = { milliseconds: 5000 };

/** iOS rounds a trigger down to a second and rejects a past one. Android drops a past one. */
const MIN_TRIGGER_DELAY_MS = 2000;

// Android 13 reports `denied` before the first prompt, so `status` does not tell the cases apart.
function toPermission(
  response: Notifications.NotificationPermissionsStatus
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(onTap: (data: NotificationData) => void): () => void {
  let handledTapId: string | null = null;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The tap that starts the app can arrive both as the last response and through the listener.
    const tapId = `${notification.request.identifier}:${notification.date}`;
    Notifications.clearLastNotificationResponse();
    if (tapId === handledTapId) return;
    handledTapId = tapId;
    const { data } = notificationDataSchema.safeParse(notification.request.content.data);
    if (data) onTap(data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
}

/**
 * An Android push is data-only, since the library would drop a titled one in the foreground, and
 * would show it in the background even after a sign-out.
 */
function dispatchPush(message: unknown, onPush: PushHandler): Promise<void> {
  if (Platform.OS !== 'android') return onPush(notificationDataSchema.parse(message));
  const payload = pushPayloadSchema.parse(message);
  return onPush(payload.data, async () => {
    await Notifications.scheduleNotificationAsync({
      content: { ...payload, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  });
}

function registerPushHandler(onPush: PushHandler): void {
  const { NewData, NoData, Failed } = Notifications.BackgroundNotificationTaskResult;

  // Without a handler, the system drops a notification while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    PUSH_TASK_NAME,
    async ({ data }) => {
      // Android also runs the task for a tap.
      if ('actionIdentifier' in data || !data.data.dataString) return NoData;
      try {
        await dispatchPush(JSON.parse(data.data.dataString), onPush);
        return NewData;
      } catch (error) {
        logError(`Task ${PUSH_TASK_NAME} failed`, error);
        return Failed;
      }
    }
  );
  Notifications.registerTaskAsync(PUSH_TASK_NAME).catch(error =>
    logError(`Registering task ${PUSH_TASK_NAME} failed`, error)
  );
}

export function createNativeNotifications(): NotificationsAdapter {
  return {
    async getPermission() {
      // Android 13 shows its prompt only once a channel exists, and older versions never prompt.
      await createChannel();
      return toPermission(await Notifications.getPermissionsAsync());
    },
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    async getDeviceToken() {
      const { data } = await pTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT);
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', pushToken: data };
    },
    unregisterDevice: () =>
      pTimeout(Notifications.unregisterForNotificationsAsync(), TOKEN_TIMEOUT),
    async getScheduledKeys() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ key, title, body, data, dueAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: key,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(dueAt, Date.now() + MIN_TRIGGER_DELAY_MS),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: key => Notifications.cancelScheduledNotificationAsync(key),
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
    registerPushHandler,
  };
}
