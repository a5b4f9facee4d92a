import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useMember } from '@/hooks/members/use-member';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

interface MemberRowProps {
  /** Null for content whose author deleted their account. */
  userId: string | null;
  subtitle?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A member's avatar and name, which open their profile. */
export function MemberRow({ userId, subtitle, trailing }: MemberRowProps): ReactNode {
  const { data: member, isPending, isLoadingError } = useMember(userId);
  if (userId && isPending) return <RowSkeletons count={1} pictureSize={SIZES.touchTarget} />;

  const fallbackName = t(isLoadingError ? 'memberProfile.unknownName' : 'common.formerMember');
  const canOpen = Boolean(member) || isLoadingError;
  return (
    <ListRow
      title={member?.displayName ?? fallbackName}
      subtitle={subtitle}
      leading={<Avatar name={member?.displayName ?? ''} url={member?.avatarUrl ?? null} />}
      trailing={trailing}
      onPress={canOpen ? () => router.push(`/member/${userId}`) : undefined}
    />
  );
}
