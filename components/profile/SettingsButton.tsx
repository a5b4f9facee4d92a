import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/locales/translate';

export function SettingsButton(): ReactNode {
  return (
    <IconButton
      variant="filled"
      icon="cog-outline"
      accessibilityLabel={t('settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
}
