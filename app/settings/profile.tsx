import type { ReactNode } from 'react';

import { EditProfileForm } from '@/components/profile/EditProfileForm';
import { EditProfileSkeleton } from '@/components/profile/EditProfileSkeleton';
import { MemberGate } from '@/components/ui/MemberGate';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import { useOwnProfile, useOwnSettings } from '@/hooks/members/use-member';
import { t } from '@/locales/translate';

export default function EditProfileScreen(): ReactNode {
  const profileQuery = useOwnProfile();
  const settingsQuery = useOwnSettings();
  const failedQuery = [profileQuery, settingsQuery].find(query => query.isLoadingError);

  function renderContent(): ReactNode {
    if (failedQuery) return <ErrorScreen error={failedQuery.error} onRetry={failedQuery.refetch} />;
    if (!profileQuery.data || settingsQuery.data === undefined) return <EditProfileSkeleton />;
    return <EditProfileForm member={profileQuery.data} settings={settingsQuery.data} />;
  }

  return (
    <MemberGate title={t('profileForm.guestTitle')} prompt={t('profileForm.guestPrompt')}>
      {renderContent()}
    </MemberGate>
  );
}
