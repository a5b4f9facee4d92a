import type { ReactNode } from 'react';

import { BlockedMemberList } from '@/components/safety/BlockedMemberList';
import { SignInRequired } from '@/components/safety/SignInRequired';
import { Screen } from '@/components/ui/Screen';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/lib/i18n';

export default function BlockedMembersScreen(): ReactNode {
  const isGuest = useUserId() === null;
  return (
    <Screen title={t('block.listTitle')}>
      {isGuest ? (
        <SignInRequired title={t('block.guestTitle')} prompt={t('block.guestPrompt')} />
      ) : (
        <BlockedMemberList />
      )}
    </Screen>
  );
}
