import type { ReactNode } from 'react';

import { EditProfileForm } from '@/components/profile/EditProfileForm';
import { SignInRequired } from '@/components/safety/SignInRequired';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useOwnProfile, useOwnSettings } from '@/hooks/members/use-member';
import { useIsMember } from '@/hooks/session/use-member-action';
import { t } from '@/lib/i18n';

export default function EditProfileScreen(): ReactNode {
  const isMember = useIsMember();
  const profileQuery = useOwnProfile();
  const settingsQuery = useOwnSettings();
  const failedQuery = [profileQuery, settingsQuery].find(query => query.isLoadingError);

  if (!isMember) {
    return (
      <Screen isDismissible title={t('profileForm.title')}>
        <SignInRequired title={t('profileForm.guestTitle')} prompt={t('profileForm.guestPrompt')} />
      </Screen>
    );
  }
  if (failedQuery) return <ErrorScreen error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (profileQuery.data && settingsQuery.data !== undefined) {
    return <EditProfileForm member={profileQuery.data} settings={settingsQuery.data} />;
  }
  return (
    <Screen isDismissible title={t('profileForm.title')}>
      <ScrollBody>
        <RowSkeletons count={3} />
      </ScrollBody>
    </Screen>
  );
}
