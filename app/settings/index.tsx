import type { ReactNode } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

export default function SettingsScreen(): ReactNode {
  const userId = useUserId();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        {userId && <PreferencesSection userId={userId} />}
        {userId && <AccountSection />}
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
