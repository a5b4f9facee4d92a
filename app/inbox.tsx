import type { ReactNode } from 'react';

import { InboxList } from '@/components/notifications/InboxList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { openSignIn, useIsMember } from '@/hooks/session/use-member-action';
import { t } from '@/lib/i18n';

export default function InboxScreen(): ReactNode {
  const isMember = useIsMember();
  const prompt = t('inbox.signInPrompt');
  return (
    <Screen title={t('inbox.title')}>
      {isMember ? (
        <InboxList />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="bell-outline"
            title={t('inbox.guestTitle')}
            message={prompt}
            action={{ label: t('common.signIn'), onPress: () => openSignIn(prompt) }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
