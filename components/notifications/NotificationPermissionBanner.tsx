import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import {
  useEnableNotifications,
  useNotificationPermission,
} from '@/hooks/notifications/use-notification-permission';
import { t } from '@/locales/translate';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner(): ReactNode {
  const permission = useNotificationPermission();
  const enableNotifications = useEnableNotifications();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon="bell-off-outline"
      message={t('notifications.offMessage')}
      action={{ label: t('notifications.turnOn'), onPress: enableNotifications }}
    />
  );
}
