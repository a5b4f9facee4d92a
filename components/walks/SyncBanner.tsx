import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { WalkChange } from '@/domain/walks/queue';
import { useAction } from '@/hooks/core/use-action';
import { useIsOnline } from '@/hooks/core/use-connection';
import { setRefusalReason } from '@/hooks/walks/queue-store';
import { formatSyncStatus } from '@/lib/format/walk';
import { t } from '@/locales/translate';

/** Online, a change waits only for a moment, and a banner would make the screen jump. */
export function SyncBanner({ change }: { change: WalkChange }): ReactNode {
  const isOnline = useIsOnline();
  const retry = useAction({
    isLocal: true,
    perform: () => setRefusalReason(change.walk.userId, change, null),
  });

  if (change.refusalReason) {
    return (
      <Banner
        icon="cloud-alert-outline"
        tone="negative"
        message={formatSyncStatus(change)}
        action={{ label: t('common.tryAgain'), onPress: retry.run }}
      />
    );
  }
  return (
    !isOnline && (
      <Banner icon="cloud-upload-outline" tone="text" message={t('walks.waitingDetail')} />
    )
  );
}
