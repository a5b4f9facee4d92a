import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModerationTabs } from '@/components/moderation/ModerationTabs';
import { MenuButton } from '@/components/ui/MenuButton';
import { Screen } from '@/components/ui/Screen';
import type { MenuItem } from '@/hooks/core/menu-item';
import { QUEUE_NAMES } from '@/hooks/moderation/use-queue-counts';
import { t } from '@/locales/translate';

export default function ModerationScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = QUEUE_NAMES.find(name => name === params.tab) ?? 'events';
  const title = t('moderation.title');
  const menuItems: MenuItem[] = [
    {
      title: t('moderationLog.title'),
      icon: 'history',
      onPress: () => router.push('/moderation/log'),
    },
    {
      title: t('suspension.listTitle'),
      icon: 'account-lock-outline',
      onPress: () => router.push('/moderation/suspended'),
    },
  ];

  return (
    <Screen title={title} headerAction={<MenuButton title={title} items={menuItems} />}>
      <ModerationTabs tab={tab} onChange={name => router.setParams({ tab: name })} />
    </Screen>
  );
}
