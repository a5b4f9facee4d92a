import type { DevClock } from './clock';
import type { NotificationsAdapter } from '@/adapters/notifications/types';

export type FakeNotifications = NotificationsAdapter;

export function createFakeNotifications(_clock: DevClock): FakeNotifications {
  return {};
}
