import type { ReactNode } from 'react';

import { BlockedMemberList } from '@/components/safety/BlockedMemberList';
import { MemberGate } from '@/components/ui/MemberGate';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/locales/translate';

export default function BlockedMembersScreen(): ReactNode {
  return (
    <MemberGate title={t('block.guestTitle')} prompt={t('block.guestPrompt')}>
      <Screen title={t('block.listTitle')}>
        <BlockedMemberList />
      </Screen>
    </MemberGate>
  );
}
