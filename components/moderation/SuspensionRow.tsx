import type { ReactNode } from 'react';

import { MemberActionRow } from '@/components/safety/MemberActionRow';
import type { Suspension } from '@/domain/moderation/suspensions';
import { useNow } from '@/hooks/core/use-format-context';
import { useRestoreMember } from '@/hooks/moderation/use-suspensions';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';

export function SuspensionRow({ suspension }: { suspension: Suspension }): ReactNode {
  const name = useMemberName(suspension.id);
  const restore = useRestoreMember(suspension.id, name);
  const age = formatTimeAgo(suspension.createdAt, useNow());

  return (
    <MemberActionRow
      userId={suspension.id}
      subtitle={joinFacts(age, suspension.isProfileHidden && t('suspension.profileHidden'))}
      label={t('suspension.restore')}
      accessibilityLabel={t('suspension.restoreMember', { name })}
      action={restore}
    />
  );
}
