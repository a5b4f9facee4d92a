import type { ReactNode } from 'react';

import { LogEntryRow } from '@/components/moderation/LogEntryRow';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useModerationLog } from '@/hooks/moderation/use-moderation-log';
import { t } from '@/locales/translate';

export default function ModerationLogScreen(): ReactNode {
  return (
    <Screen title={t('moderationLog.title')}>
      <PagedList
        list={useModerationLog()}
        getKey={entry => entry.id}
        renderItem={entry => <LogEntryRow entry={entry} />}
        Separator={Divider}
        emptyState={
          <EmptyState
            icon="history"
            title={t('moderationLog.emptyTitle')}
            message={t('moderationLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
