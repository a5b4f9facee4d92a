import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

type TagProps = ComponentProps<typeof Tag>;

function getStatusTag(event: PetEvent, now: number): TagProps | null {
  const { status } = event;
  if (status !== 'live') {
    const tone = status === 'pending' ? 'caution' : 'negative';
    return { label: t(`eventStatuses.${status}`), tone };
  }
  if (hasEventEnded(event, now)) return { label: t('time.ended'), icon: 'flag-checkered' };
  if (isEventRunning(event, now)) return { label: t('eventDetail.happeningNow'), tone: 'negative' };
  return null;
}

function getCapacityTag(event: PetEvent, now: number): TagProps | null {
  const count = countSpotsLeft(event);
  if (count === null || !isOpenForRsvps(event, now)) return null;
  const label = count === 0 ? t('attendance.full') : t('attendance.spotsLeft', { count });
  return { label, tone: 'caution' };
}

export function EventHeading({ event }: { event: PetEvent }): ReactNode {
  const now = useNow();
  const statusTag = getStatusTag(event, now);
  const capacityTag = getCapacityTag(event, now);
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>
        {statusTag && <Tag {...statusTag} />}
        <Tag label={t(`eventTypes.${event.type}`)} icon={EVENT_TYPE_ICONS[event.type]} />
        {event.seriesId && <Tag label={t('eventDetail.weekly')} icon="repeat" />}
        {capacityTag && <Tag {...capacityTag} />}
      </View>
      <AppText variant="title">{event.title}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
