import type {
  LocalNotification,
  NotificationPermission,
  NotificationsAdapter,
} from '@/adapters/notifications/types';
import type { NotificationData } from '@/domain/notifications/schemas';
import { SECOND_MS } from '@/domain/time/durations';

import type { DevClock } from './clock';

export interface FakeNotifications extends NotificationsAdapter {
  pushToken: string;
  /** Waiting for the dev clock, by key. */
  scheduled: Map<string, LocalNotification>;
  /** Those that came due, oldest first. */
  shown: LocalNotification[];
  /** `promptAnswer` is what the system prompt will answer. */
  setPermission: (
    permission: NotificationPermission,
    promptAnswer?: NotificationPermission
  ) => void;
  setShowListener: (onShow: (notification: LocalNotification) => void) => void;
  /** A tap before the app has subscribed is kept for it, as at a cold start. */
  tapNotification: (data: NotificationData) => void;
  receivePush: (data: NotificationData) => Promise<void>;
}

export function createFakeNotifications(clock: DevClock): FakeNotifications {
  const pushToken = `fake-token-${Math.random().toString(36).slice(2)}`;
  const scheduled = new Map<string, LocalNotification>();
  const shown: LocalNotification[] = [];
  let permission: NotificationPermission = 'requestable';
  let promptAnswer: NotificationPermission = 'granted';
  let pendingTap: NotificationData | null = null;
  let onTap: ((data: NotificationData) => void) | null = null;
  let onPush: ((data: NotificationData) => Promise<void>) | null = null;
  let onShow: ((notification: LocalNotification) => void) | null = null;
  let stopTimer: (() => void) | null = null;

  function showDueNotifications(): void {
    for (const notification of scheduled.values()) {
      if (notification.dueAt > clock.getNow()) continue;
      scheduled.delete(notification.key);
      shown.push(notification);
      onShow?.(notification);
    }
    if (scheduled.size > 0) return;
    stopTimer?.();
    stopTimer = null;
  }

  function tapNotification(data: NotificationData): void {
    pendingTap = onTap ? null : data;
    onTap?.(data);
  }

  return {
    pushToken,
    scheduled,
    shown,
    getPermission: async () => permission,
    async requestPermission() {
      permission = promptAnswer;
      return permission;
    },
    getDeviceToken: async () => ({ platform: 'ios', pushToken }),
    unregisterDevice: async () => {},
    getScheduledKeys: async () => [...scheduled.keys()],
    async scheduleNotification(notification) {
      scheduled.set(notification.key, notification);
      stopTimer ??= clock.subscribe(SECOND_MS, showDueNotifications);
    },
    cancelNotification: async key => void scheduled.delete(key),
    async clearNotifications() {
      scheduled.clear();
      shown.length = 0;
    },
    subscribeToTaps(listener) {
      onTap = listener;
      if (pendingTap) tapNotification(pendingTap);
      return () => (onTap = null);
    },
    registerPushHandler: handler => (onPush = handler),
    setPermission(newPermission, newPromptAnswer = 'granted') {
      permission = newPermission;
      promptAnswer = newPromptAnswer;
    },
    setShowListener: listener => (onShow = listener),
    tapNotification,
    receivePush: async data => onPush?.(data),
  };
}
