import type { ReactNode } from 'react';

import { MemberGate } from '@/components/ui/MemberGate';
import { t } from '@/locales/translate';

export function PetMemberGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <MemberGate title={t('pets.signInTitle')} prompt={t('pets.signInMessage')}>
      {children}
    </MemberGate>
  );
}
