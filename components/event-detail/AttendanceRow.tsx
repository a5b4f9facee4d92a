import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AttendeeAvatars } from '@/components/events/AttendeeAvatars';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventEnded } from '@/domain/events/time-filter';
import { useNow } from '@/hooks/core/use-format-context';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

function formatGoingCount(event: PetEvent, now: number): string {
  const count = event.goingCount;
  if (event.status === 'cancelled' || event.status === 'removed') {
    return t('attendees.signedUp', { count });
  }
  if (hasEventEnded(event, now)) return t('attendance.went', { count });
  return count === 0 ? t('attendees.none') : t('attendance.going', { count });
}

export function AttendanceRow({ event }: { event: PetEvent }): ReactNode {
  const now = useNow();
  const goingLabel = formatGoingCount(event, now);
  const interestedLabel =
    event.interestedCount > 0 &&
    !hasEventEnded(event, now) &&
    t('attendees.interested', { count: event.interestedCount });

  return (
    <Touchable
      aria-label={t('attendees.open', { summary: joinFacts(goingLabel, interestedLabel) })}
      onPress={() => router.push(`/event/${event.id}/attendees`)}
      style={styles.row}
    >
      <AttendeeAvatars attendees={event.attendeePreviews} size={34} maxCount={4} />
      <AppText variant="secondary" tone="secondary" style={styles.text}>
        <AppText variant="bodyStrong">{goingLabel}</AppText>
        {interestedLabel && ` · ${interestedLabel}`}
      </AppText>
      <Icon name="chevron-right" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
