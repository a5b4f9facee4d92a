import type { NotificationsAdapter } from './types';

export function createNativeNotifications(): NotificationsAdapter {
  return {};
}
