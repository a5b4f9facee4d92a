import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventChanges } from '@/components/events/EventChanges';
import { Banner } from '@/components/ui/Banner';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventExpired } from '@/domain/hosting/decisions';
import { useNow } from '@/hooks/core/use-format-context';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

const NOTICES = {
  pending: { icon: 'clock-outline', tone: 'caution' },
  expired: { icon: 'clock-alert-outline', tone: 'text' },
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
  const { status, approvedContent } = event;
  const hasExpired = hasEventExpired(event, useNow());
  if (event.isHidden && !isHost && status === 'live') {
    return <Banner icon="eye-off-outline" message={t('eventDetail.notices.hidden')} />;
  }
  const isInScreening = status === 'pending' || status === 'rejected';
  if (isHost || status === 'live' || (isInScreening && !hasRsvp)) return null;
  const notice = hasExpired ? 'expired' : status;
  return (
    <View style={styles.notice}>
      <Banner {...NOTICES[notice]} message={t(`eventDetail.notices.${notice}`)} />
      {notice === 'pending' && approvedContent && (
        <EventChanges before={approvedContent} after={event} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACE.sm } });
