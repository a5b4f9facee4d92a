import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Section } from '@/components/ui/Section';
import { formatDay } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { useUpcomingEvents } from '@/hooks/events/use-public-events';
import { t } from '@/locales/translate';

interface OtherDatesSectionProps {
  seriesId: string;
  eventId: string;
}

/** The map pins only the next date of a series, so this is the way to the others. */
export function OtherDatesSection({ seriesId, eventId }: OtherDatesSectionProps): ReactNode {
  const occurrences = useUpcomingEvents('seriesId', seriesId).items.filter(
    ({ id }) => id !== eventId
  );
  if (occurrences.length === 0) return null;
  return (
    <Section title={t('eventDetail.otherDates')}>
      <ChipGroup>
        {occurrences.map(({ id, startAt, timeZone }) => (
          <Chip
            key={id}
            label={formatDay(toLocalTime(startAt, timeZone).epochDay, 'EEE d MMM')}
            onPress={() => router.push(`/event/${id}`)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
