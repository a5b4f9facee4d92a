import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { ErrorView } from '@/components/ui/ErrorView';
import { Section } from '@/components/ui/Section';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOwnSettings } from '@/hooks/members/use-member';
import { useSavePreferences } from '@/hooks/members/use-save-profile';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { ReminderRow } from './ReminderRow';

export function PreferencesSection({ userId }: { userId: string }): ReactNode {
  const { data: settings, isPending, error, refetch } = useOwnSettings();
  const save = useSavePreferences(userId);
  if (isPending) return <RowSkeletons count={2} pictureSize={SIZES.touchTarget} />;
  if (!settings) return error && <ErrorView error={error} onRetry={refetch} />;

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
