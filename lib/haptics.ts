import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from './log';

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(error =>
    logError('Haptic feedback failed', error)
  );
}
