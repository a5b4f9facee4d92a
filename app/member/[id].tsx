import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberProfile, MemberProfileSkeleton } from '@/components/profile/MemberProfile';
import { ErrorScreen, NotFoundScreen } from '@/components/ui/MessageScreen';
import { useIsHiddenUser } from '@/hooks/members/use-hidden-users';
import { useMember } from '@/hooks/members/use-member';
import { t } from '@/locales/translate';

export default function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: member, isLoadingError, error, refetch } = useMember(id);
  const isBlocked = useIsHiddenUser(id);

  if (isBlocked || member === null) {
    return (
      <NotFoundScreen
        title={t('memberProfile.notFoundTitle')}
        message={t('memberProfile.notFoundMessage')}
      />
    );
  }
  if (member) return <MemberProfile member={member} />;
  if (isLoadingError) return <ErrorScreen error={error} onRetry={refetch} />;
  return <MemberProfileSkeleton />;
}
