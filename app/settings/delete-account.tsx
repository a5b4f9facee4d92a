import type { ReactNode } from 'react';

import { DeletionFooter } from '@/components/safety/DeletionFooter';
import { DeletionSummary } from '@/components/safety/DeletionSummary';
import { MemberGate } from '@/components/ui/MemberGate';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDeleteAccount } from '@/hooks/safety/use-delete-account';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

export default function DeleteAccountScreen(): ReactNode {
  const isGuest = useUserId() === null;
  const deletion = useDeleteAccount();
  const screen = (
    <Screen title={t('accountDeletion.title')} footer={<DeletionFooter deletion={deletion} />}>
      <ScrollBody>
        <DeletionSummary />
      </ScrollBody>
    </Screen>
  );

  // The gate would also stop an account without a profile, which must be able to delete itself.
  if (!isGuest || deletion.isPending) return screen;
  return (
    <MemberGate title={t('accountDeletion.guestTitle')} prompt={t('accountDeletion.guestPrompt')}>
      {screen}
    </MemberGate>
  );
}
