import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { QUEUE_NAMES, useQueueCounts } from '@/hooks/moderation/use-queue-counts';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';

/** Says what is waiting, and opens the first queue that has any of it. For moderators only. */
export function ModerationRow(): ReactNode {
  const counts = useQueueCounts();
  const waitingQueues = QUEUE_NAMES.flatMap(name => {
    const size = counts[name];
    return size === null || size === '0' ? [] : { name, size };
  });
  const labels = waitingQueues.map(({ name, size }) =>
    t('moderation.tabWithCount', { label: t(`moderation.tabs.${name}`), size })
  );
  const isLoaded = QUEUE_NAMES.every(name => counts[name] !== null);

  return (
    <ListRow
      icon="shield-check-outline"
      title={t('moderation.title')}
      subtitle={
        joinFacts(...labels) || t(isLoaded ? 'moderation.rowEmpty' : 'moderation.rowDetail')
      }
      onPress={() => router.push(`/moderation?tab=${waitingQueues[0]?.name ?? 'events'}`)}
    />
  );
}
