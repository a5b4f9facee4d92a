import { markInboxRead } from './mark-inbox-read';
import { releasePushToken } from './release-push-token';
import { retryFailedPushes } from './retry-pushes';
import { sendDueReminders } from './send-reminders';
import type { Endpoint } from '../core/context';

export const notificationEndpoints: Endpoint[] = [
  markInboxRead,
  releasePushToken,
  retryFailedPushes,
  sendDueReminders,
];
