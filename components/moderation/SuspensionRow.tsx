import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { Suspension } from '@/domain/moderation/suspensions';
import { useNow } from '@/hooks/core/use-format-context';
import { useMember } from '@/hooks/members/use-member';
import { useRestoreMember } from '@/hooks/moderation/use-suspensions';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';

export function SuspensionRow({ suspension }: { suspension: Suspension }): ReactNode {
  const name = useMemberName(suspension.id);
  const avatarUrl = useMember(suspension.id).data?.avatarUrl ?? null;
  const restore = useRestoreMember(suspension.id, name);
  const age = formatTimeAgo(suspension.createdAt, useNow());

  return (
    <ListRow
      leading={<Avatar name={name} url={avatarUrl} />}
      title={name}
      subtitle={joinFacts(age, suspension.isProfileHidden && t('suspension.profileHidden'))}
      trailing={
        <Button
          variant="outline"
          isCompact
          label={t('suspension.restore')}
          accessibilityLabel={t('suspension.restoreMember', { name })}
          isBusy={restore.isPending}
          onPress={restore.start}
        />
      }
    />
  );
}
