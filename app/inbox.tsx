import type { ReactNode } from 'react';

import { InboxList } from '@/components/notifications/InboxList';
import { MemberGate } from '@/components/ui/MemberGate';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/locales/translate';

export default function InboxScreen(): ReactNode {
  return (
    <MemberGate title={t('inbox.guestTitle')} prompt={t('inbox.signInPrompt')}>
      <Screen title={t('inbox.title')}>
        <InboxList />
      </Screen>
    </MemberGate>
  );
}
