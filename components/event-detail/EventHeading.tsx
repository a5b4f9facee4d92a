import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventStatusTag } from '@/components/events/EventStatusTag';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { countSpotsLeft } from '@/domain/events/capacity';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventEnded, isEventRunning } from '@/domain/events/time-filter';
import { isOpenForRsvps } from '@/domain/rsvps/rules';
import { useNow } from '@/hooks/core/use-format-context';
import { t } from '@/locales/translate';
import { EVENT_TYPE_ICONS } from '@/theme/icons';
import { SPACE } from '@/theme/tokens';

function StateTag({ event }: { event: PetEvent }): ReactNode {
  const now = useNow();
  if (event.status !== 'live') return <EventStatusTag event={event} />;
  if (hasEventEnded(event, now)) return <Tag label={t('time.ended')} icon="flag-checkered" />;
  return (
    isEventRunning(event, now) && <Tag label={t('eventDetail.happeningNow')} tone="negative" />
  );
}

function CapacityTag({ event }: { event: PetEvent }): ReactNode {
  const now = useNow();
  const count = countSpotsLeft(event);
  if (count === null || !isOpenForRsvps(event, now)) return null;
  const label = count === 0 ? t('attendance.full') : t('attendance.spotsLeft', { count });
  return <Tag label={label} tone="caution" />;
}

export function EventHeading({ event }: { event: PetEvent }): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>
        <StateTag event={event} />
        <Tag label={t(`eventTypes.${event.type}`)} icon={EVENT_TYPE_ICONS[event.type]} />
        {event.seriesId && <Tag label={t('eventDetail.weekly')} icon="repeat" />}
        <CapacityTag event={event} />
      </View>
      <AppText variant="title">{event.title}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
