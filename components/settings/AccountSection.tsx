import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { confirmAction } from '@/hooks/core/confirmation-store';
import { useIsMember } from '@/hooks/session/use-member-action';
import { useLogin } from '@/hooks/session/use-sign-in';
import { useSignOut } from '@/hooks/session/use-sign-out';
import { t } from '@/locales/translate';

function SignOutRow(): ReactNode {
  const signOut = useSignOut();
  const [isBusy, setIsBusy] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (!isConfirmed) return;
    setIsBusy(true);
    await signOut();
    setIsBusy(false);
    router.dismissTo('/profile');
  }

  return (
    <ListRow
      icon="logout"
      title={t('settings.signOut')}
      trailing={isBusy ? <ActivityIndicator /> : null}
      onPress={isBusy ? undefined : confirmSignOut}
    />
  );
}

/** An account without a profile can still sign out and be deleted. */
export function AccountSection(): ReactNode {
  const isMember = useIsMember();
  const login = useLogin();
  return (
    <Section title={t('settings.account')}>
      {login && (
        <AppText variant="secondary" tone="secondary">
          {t('settings.signedInAs', { login })}
        </AppText>
      )}
      <View>
        {isMember && (
          <>
            <ListRow
              icon="account-edit-outline"
              title={t('profileForm.title')}
              subtitle={t('settings.editProfileDetail')}
              onPress={() => router.push('/settings/profile')}
            />
            <ListRow
              icon="account-cancel-outline"
              title={t('settings.blocked')}
              onPress={() => router.push('/settings/blocked')}
            />
          </>
        )}
        <SignOutRow />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('settings.deleteAccount')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </View>
    </Section>
  );
}
