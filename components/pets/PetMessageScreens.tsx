import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { NotFoundScreen } from '@/components/ui/MessageScreen';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { openSignIn } from '@/hooks/session/use-member-action';
import { t } from '@/lib/i18n';

export function PetNotFoundScreen(): ReactNode {
  return <NotFoundScreen title={t('pets.notFoundTitle')} message={t('pets.notFoundMessage')} />;
}

export function PetSignInScreen(): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          illustration="dog-face"
          title={t('pets.signInTitle')}
          message={t('pets.signInMessage')}
          action={{ label: t('common.signIn'), onPress: () => openSignIn(t('pets.signInMessage')) }}
        />
      </ScrollBody>
    </Screen>
  );
}
