import type { Device, NotificationData } from '@/domain/notifications/schemas';

/** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export type DeviceToken = Pick<Device, 'platform' | 'pushToken'>;

export interface LocalNotification {
  key: string;
  title: string;
  body: string;
  data: NotificationData;
  dueAt: number;
}

/** `showPush` is passed on Android, where the app decides whether a push is shown. */
export type PushHandler = (data: NotificationData, showPush?: () => Promise<void>) => Promise<void>;

export interface NotificationsAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Rejects without a connection, and in a build without push credentials. */
  getDeviceToken: () => Promise<DeviceToken>;
  /** Stops pushes to this device. Android needs a connection for it, and iOS does not. */
  unregisterDevice: () => Promise<void>;
  getScheduledKeys: () => Promise<string[]>;
  /** Replaces a scheduled notification with the same key. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (key: string) => Promise<void>;
  /** Removes the scheduled notifications and those already shown. */
  clearNotifications: () => Promise<void>;
  /** Reports each tap once, including the one that started the app. */
  subscribeToTaps: (onTap: (data: NotificationData) => void) => () => void;
  /** Call it at module scope. `onPush` also runs when the app has no screen. */
  registerPushHandler: (onPush: PushHandler) => void;
}
