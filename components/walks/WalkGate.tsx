import type { ReactNode } from 'react';

import { MemberGate } from '@/components/ui/MemberGate';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

export function WalkGate({ children }: { children: (userId: string) => ReactNode }): ReactNode {
  const userId = useUserId();
  return (
    <MemberGate title={t('walks.guestTitle')} prompt={t('walks.guestPrompt')}>
      {userId && children(userId)}
    </MemberGate>
  );
}
