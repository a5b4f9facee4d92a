import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useUnreadableWalks } from '@/hooks/walks/use-unreadable-walks';
import { t } from '@/locales/translate';

export function UnreadableWalksBanner({ userId }: { userId: string }): ReactNode {
  const { count, discard } = useUnreadableWalks(userId);
  if (count === 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="negative"
      message={t('walks.unreadable', { count })}
      action={{ label: t('common.discard'), onPress: discard.run }}
    />
  );
}
