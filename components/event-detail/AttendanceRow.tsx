import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AttendeeAvatars } from '@/components/events/AttendeeAvatars';
import { ListRow } from '@/components/ui/ListRow';
import type { PetEvent } from '@/domain/events/schemas';
import { isCancelledOrRemoved } from '@/domain/events/status';
import { hasEventEnded } from '@/domain/events/time-filter';
import { useNow } from '@/hooks/core/use-format-context';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';

function formatGoingCount(event: PetEvent, now: number): string {
  const count = event.goingCount;
  const hasEnded = hasEventEnded(event, now);
  if (event.status === 'live' && hasEnded) return t('attendance.went', { count });
  if (hasEnded || isCancelledOrRemoved(event)) {
    return t('attendees.signedUp', { count });
  }
  return count === 0 ? t('attendees.none') : t('attendance.going', { count });
}

export function AttendanceRow({ event }: { event: PetEvent }): ReactNode {
  const now = useNow();
  const goingLabel = formatGoingCount(event, now);
  const interestedLabel =
    event.interestedCount > 0 &&
    !hasEventEnded(event, now) &&
    t('attendees.interested', { count: event.interestedCount });
  const hasPreviews = event.attendeePreviews.length > 0;

  return (
    <ListRow
      icon={hasPreviews ? undefined : 'account-multiple-outline'}
      leading={<AttendeeAvatars attendees={event.attendeePreviews} size={34} maxCount={4} />}
      title={goingLabel}
      subtitle={interestedLabel || undefined}
      accessibilityLabel={t('attendees.open', { summary: joinFacts(goingLabel, interestedLabel) })}
      onPress={() => router.push(`/event/${event.id}/attendees`)}
    />
  );
}
