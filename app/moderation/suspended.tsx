import type { ReactNode } from 'react';

import { SuspensionRow } from '@/components/moderation/SuspensionRow';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useSuspensions } from '@/hooks/moderation/use-suspensions';
import { t } from '@/locales/translate';

export default function SuspendedMembersScreen(): ReactNode {
  const suspensions = useSuspensions();
  return (
    <Screen title={t('suspension.listTitle')}>
      <PagedList
        list={suspensions}
        getKey={suspension => suspension.id}
        renderItem={suspension => <SuspensionRow suspension={suspension} />}
        header={
          suspensions.items.length > 0 && (
            <AppText variant="secondary" tone="secondary">
              {t('suspension.listIntro')}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('suspension.emptyTitle')}
            message={t('suspension.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
