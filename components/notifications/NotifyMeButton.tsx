import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import {
  useEnableNotifications,
  useNotificationPermission,
} from '@/hooks/notifications/use-notification-permission';
import { t } from '@/locales/translate';

/** Requests the notification permission. Renders nothing while notifications are allowed. */
export function NotifyMeButton(
  props: Pick<ComponentProps<typeof Button>, 'isCompact' | 'style'>
): ReactNode {
  const permission = useNotificationPermission();
  const enableNotifications = useEnableNotifications();
  if (permission === undefined || permission === 'granted') return null;
  return <Button {...props} label={t('notifications.notifyMe')} onPress={enableNotifications} />;
}
