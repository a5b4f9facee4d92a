import type { ReactNode } from 'react';

import { openSignIn, useIsMember } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface MemberGateProps {
  title: string;
  /** Says what signing in is for. */
  prompt: string;
  children: ReactNode;
}

/** Shows a guest, who can arrive by a link, the way to sign in instead of `children`. */
export function MemberGate({ title, prompt, children }: MemberGateProps): ReactNode {
  if (useIsMember()) return children;
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          illustration="dog-face"
          title={title}
          message={prompt}
          action={{ label: t('common.signIn'), onPress: () => openSignIn(prompt) }}
        />
      </ScrollBody>
    </Screen>
  );
}
