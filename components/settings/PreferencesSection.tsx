import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOwnSettings } from '@/hooks/members/use-member';
import { useSavePreferences } from '@/hooks/members/use-save-profile';
import { getErrorMessage } from '@/lib/error-message';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { ReminderRow } from './ReminderRow';

export function PreferencesSection({ userId }: { userId: string }): ReactNode {
  const { data: settings, error, refetch } = useOwnSettings();
  const save = useSavePreferences(userId);
  if (settings === null) return null;
  if (!settings) {
    return (
      <Section title={t('settings.preferences')}>
        {error ? (
          <Banner
            icon="cloud-alert-outline"
            message={getErrorMessage(error)}
            action={{ label: t('common.tryAgain'), onPress: refetch }}
          />
        ) : (
          <RowSkeletons count={2} pictureSize={SIZES.touchTarget} />
        )}
      </Section>
    );
  }

  // A change shows while it is being saved, and reverts when saving fails.
  const preferences = save.isPending ? { ...settings, ...save.input } : settings;
  return (
    <Section title={t('settings.preferences')}>
      {preferences.reminderMinutes > 0 && <NotificationPermissionBanner />}
      <View>
        <ReminderRow
          minutes={preferences.reminderMinutes}
          onChange={reminderMinutes => save.run({ reminderMinutes })}
        />
        <SwitchRow
          icon="account-group-outline"
          title={t('settings.neighbors')}
          subtitle={t('settings.neighborsDetail')}
          isOn={preferences.isVisibleToNeighbors}
          onChange={isVisibleToNeighbors => save.run({ isVisibleToNeighbors })}
        />
      </View>
    </Section>
  );
}
