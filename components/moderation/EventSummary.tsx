import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventChanges } from '@/components/events/EventChanges';
import { formatSchedule, formatVenue } from '@/components/events/format-event-content';
import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Tag } from '@/components/ui/Tag';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventEnded } from '@/domain/events/time-filter';
import { listChanges } from '@/domain/hosting/changes';
import { DAY_MS } from '@/domain/time/durations';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useRejectionReason } from '@/hooks/hosting/use-rejection-reason';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

const URGENT_LEAD_MS = 2 * DAY_MS;

function formatUrgency(event: PetEvent, now: number): string {
  if (hasEventEnded(event, now)) return t('eventQueue.ended');
  if (event.startAt <= now) return t('eventQueue.started');
  return t('eventQueue.startsIn', { duration: formatDistanceStrict(event.startAt, now) });
}

/** All the text that a decision covers, in full, with what changed since the last approval. */
export function EventSummary({ event }: { event: PetEvent }): ReactNode {
  const context = useFormatContext();
  const { approvedContent, capacity, description, goingCount, meetingPoint } = event;
  const rejectionReason = useRejectionReason(event);
  const changes = approvedContent ? listChanges(approvedContent, event) : [];
  const details = joinFacts(
    formatVenue(event),
    meetingPoint && t('eventQueue.meetingPoint', { meetingPoint }),
    capacity !== null && t('eventQueue.capacity', { count: capacity }),
    goingCount > 0 && t('attendance.going', { count: goingCount })
  );

  return (
    <>
      <ChipGroup>
        <Tag
          label={formatUrgency(event, context.now)}
          tone={event.startAt - context.now < URGENT_LEAD_MS ? 'caution' : 'text'}
        />
        <Tag label={t(`eventTypes.${event.type}`)} />
        {event.reviewGroupId && event.seriesId && (
          <Tag icon="repeat" label={t('eventQueue.weekly', { count: event.occurrenceCount })} />
        )}
        {event.status === 'live' && <Tag tone="positive" label={t('eventQueue.stillLive')} />}
      </ChipGroup>
      <View style={styles.heading}>
        <AppText variant="heading">{event.title}</AppText>
        {!changes.includes('time') && (
          <AppText variant="secondary" tone="secondary">
            {formatSchedule(event, context)}
          </AppText>
        )}
        <AppText variant="secondary" tone="secondary">
          {details}
        </AppText>
      </View>
      {description && !changes.includes('description') ? (
        <AppText variant="secondary">{description}</AppText>
      ) : null}
      {approvedContent && <EventChanges before={approvedContent} after={event} />}
      {rejectionReason ? (
        <AppText variant="secondary" tone="negative">
          {t('eventQueue.previousRejection', { reason: rejectionReason })}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2, marginTop: SPACE.xs } });
