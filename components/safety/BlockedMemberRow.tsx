import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { Block } from '@/domain/safety/blocks';
import { useNow } from '@/hooks/core/use-format-context';
import { useMember } from '@/hooks/members/use-member';
import { useUnblockMember } from '@/hooks/safety/use-blocks';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';

export function BlockedMemberRow({ block }: { block: Block }): ReactNode {
  const name = useMemberName(block.blockedId);
  const avatarUrl = useMember(block.blockedId).data?.avatarUrl ?? null;
  const unblock = useUnblockMember(block.blockedId, name);

  return (
    <ListRow
      leading={<Avatar name={name} url={avatarUrl} />}
      title={name}
      subtitle={formatTimeAgo(block.createdAt, useNow())}
      trailing={
        <Button
          variant="outline"
          isCompact
          label={t('block.unblock')}
          accessibilityLabel={t('block.unblockMember', { name })}
          isBusy={unblock.isPending}
          onPress={unblock.start}
        />
      }
    />
  );
}
