import type { ReactNode } from 'react';

import type { Block } from '@/domain/safety/blocks';
import { useNow } from '@/hooks/core/use-format-context';
import { useUnblockMember } from '@/hooks/safety/use-blocks';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';

import { MemberActionRow } from './MemberActionRow';

export function BlockedMemberRow({ block }: { block: Block }): ReactNode {
  const name = useMemberName(block.blockedId);
  const unblock = useUnblockMember(block.blockedId, name);

  return (
    <MemberActionRow
      userId={block.blockedId}
      subtitle={formatTimeAgo(block.createdAt, useNow())}
      label={t('block.unblock')}
      accessibilityLabel={t('block.unblockMember', { name })}
      action={unblock}
    />
  );
}
