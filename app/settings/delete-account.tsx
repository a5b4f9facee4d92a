import type { ReactNode } from 'react';

import { DeletionFooter } from '@/components/safety/DeletionFooter';
import { DeletionSummary } from '@/components/safety/DeletionSummary';
import { SignInRequired } from '@/components/safety/SignInRequired';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDeleteAccount } from '@/hooks/safety/use-delete-account';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/lib/i18n';

export default function DeleteAccountScreen(): ReactNode {
  const isGuest = useUserId() === null;
  const deletion = useDeleteAccount();
  const title = t('accountDeletion.title');

  if (isGuest && !deletion.isPending) {
    return (
      <Screen title={title}>
        <SignInRequired
          title={t('accountDeletion.guestTitle')}
          prompt={t('accountDeletion.guestPrompt')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<DeletionFooter deletion={deletion} />}>
      <ScrollBody>
        <DeletionSummary />
      </ScrollBody>
    </Screen>
  );
}
