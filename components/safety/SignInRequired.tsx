import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { openSignIn } from '@/hooks/session/use-member-action';
import { t } from '@/lib/i18n';

/** The body of an account's screen when a guest opens it from a link. */
export function SignInRequired({ title, prompt }: { title: string; prompt: string }): ReactNode {
  return (
    <ScrollBody>
      <EmptyState
        icon="account-outline"
        title={title}
        message={prompt}
        action={{ label: t('common.signIn'), onPress: () => openSignIn(prompt) }}
      />
    </ScrollBody>
  );
}
