import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useBlocks } from '@/hooks/safety/use-blocks';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { BlockedMemberRow } from './BlockedMemberRow';

export function BlockedMemberList(): ReactNode {
  const blocks = useBlocks();
  return (
    <PagedList
      list={blocks}
      skeleton={<RowSkeletons pictureSize={SIZES.touchTarget} />}
      getKey={block => block.blockedId}
      renderItem={block => <BlockedMemberRow block={block} />}
      header={
        blocks.items.length > 0 && (
          <AppText variant="secondary" tone="secondary">
            {t('block.listIntro')}
          </AppText>
        )
      }
      emptyState={
        <EmptyState
          icon="account-cancel-outline"
          title={t('block.emptyTitle')}
          message={t('block.emptyMessage')}
        />
      }
    />
  );
}
