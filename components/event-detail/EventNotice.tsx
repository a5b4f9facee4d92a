import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { PetEvent } from '@/domain/events/schemas';
import { t } from '@/locales/translate';

const NOTICES = {
  pending: { icon: 'clock-outline', tone: 'caution' },
  rejected: { icon: 'pause-circle-outline', tone: 'caution' },
  cancelled: { icon: 'calendar-remove-outline', tone: 'negative' },
  removed: { icon: 'shield-alert-outline', tone: 'negative' },
} as const;

interface EventNoticeProps {
  event: PetEvent;
  isHost: boolean;
  hasRsvp: boolean;
}

/** Says why an event is not public. The host reads that in `HostPanel`. */
export function EventNotice({ event, isHost, hasRsvp }: EventNoticeProps): ReactNode {
  const { status } = event;
  if (event.isHidden && !isHost && status === 'live') {
    return <Banner icon="eye-off-outline" message={t('eventDetail.notices.hidden')} />;
  }
  const isInScreening = status === 'pending' || status === 'rejected';
  if (isHost || status === 'live' || (isInScreening && !hasRsvp)) return null;
  return <Banner {...NOTICES[status]} message={t(`eventDetail.notices.${status}`)} />;
}
