import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GuestProfile } from '@/components/profile/GuestProfile';
import { OwnProfile } from '@/components/profile/OwnProfile';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { SettingsButton } from '@/components/profile/SettingsButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorView } from '@/components/ui/ErrorView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { useOwnProfile } from '@/hooks/members/use-member';
import { useUserId } from '@/hooks/session/session-store';
import { useMemberAction } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';

export default function ProfileScreen(): ReactNode {
  const userId = useUserId();
  const { data: profile, isPending, error, refetch } = useOwnProfile();
  const startSignIn = useMemberAction(t('ownProfile.guestPrompt'), () => router.navigate('/'));

  function renderWithoutProfile(): ReactNode {
    if (!userId) return <GuestProfile onSignIn={startSignIn} />;
    if (profile === undefined) return <ErrorView error={error} onRetry={refetch} />;
    return (
      <EmptyState
        illustration="house-with-garden"
        title={t('ownProfile.unfinishedTitle')}
        message={t('ownProfile.unfinishedMessage')}
        action={{ label: t('ownProfile.finishSetup'), onPress: startSignIn }}
      />
    );
  }

  if (profile) return <OwnProfile member={profile} />;
  if (userId && isPending) return <ProfileSkeleton />;
  return (
    <TabScreen title={t('tabs.profile')} headerAction={<SettingsButton />}>
      <ScrollBody>{renderWithoutProfile()}</ScrollBody>
    </TabScreen>
  );
}
