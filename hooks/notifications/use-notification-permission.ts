import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { NotificationPermission } from '@/adapters/notifications/types';
import { logError } from '@/lib/log';
import { createPersistedStore } from '@/lib/persisted-store';
import { t } from '@/locales/translate';

import { confirmAction } from '../core/confirmation-store';
import { useAdapters } from '../core/use-dependencies';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

const usePromptStore = createPersistedStore({
  name: 'notificationPrompt',
  version: 1,
  schema: z.object({ hasAsked: z.boolean() }),
  initialState: { hasAsked: false },
});

/** Read again in the foreground, since the member can change it in the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { isPublic: true },
  }).data;
}

/** Shows the system prompt, or the system settings when only they can change the permission. */
export function useEnableNotifications(): () => Promise<void> {
  const { notifications, links } = useAdapters();
  const queryClient = useQueryClient();

  return async function enableNotifications() {
    try {
      if ((await notifications.getPermission()) === 'blocked') await links.openSystemSettings();
      else queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
    } catch (error) {
      logError('Requesting the notification permission failed', error);
    }
  };
}

/** Explains why and then shows the system prompt, once on each device. It never rejects. */
export function useAskNotificationPermission(): () => Promise<void> {
  const permission = useNotificationPermission();
  const enableNotifications = useEnableNotifications();

  return async function askNotificationPermission() {
    await usePromptStore.persist.rehydrate();
    if (permission !== 'requestable' || usePromptStore.getState().hasAsked) return;
    usePromptStore.setState({ hasAsked: true });

    const isConfirmed = await confirmAction({
      title: t('notifications.explainTitle'),
      message: t('notifications.explainMessage'),
      confirmLabel: t('notifications.allow'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await enableNotifications();
  };
}
