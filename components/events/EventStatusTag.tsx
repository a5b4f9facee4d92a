import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventExpired } from '@/domain/hosting/decisions';
import { useNow } from '@/hooks/core/use-format-context';
import { t } from '@/locales/translate';

/** For an event that is not live. */
export function EventStatusTag({ event }: { event: PetEvent }): ReactNode {
  const { status } = event;
  if (hasEventExpired(event, useNow())) return <Tag label={t('eventStatuses.expired')} />;
  return (
    <Tag
      label={t(`eventStatuses.${status}`)}
      tone={status === 'pending' ? 'caution' : 'negative'}
    />
  );
}
