import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { mergeLists } from '@/hooks/events/merge-lists';
import { useNextEvents, usePastHostEvents } from '@/hooks/events/use-public-events';
import { t } from '@/locales/translate';

import { EventRows } from './EventRows';

/** A member's public events: the upcoming ones, then the past ones. */
export function HostedEventsSection({ hostId }: { hostId: string }): ReactNode {
  const upcomingList = useNextEvents('hostId', hostId);
  const pastList = usePastHostEvents(hostId);
  return (
    <Section title={t('eventSections.hosted')}>
      <SectionListBody
        list={mergeLists([upcomingList, pastList], event => event.endAt)}
        emptyState={
          <ListRow
            icon="calendar-outline"
            title={t('eventSections.hostedEmpty')}
            subtitle={t('eventSections.hostedEmptyMessage')}
          />
        }
      >
        <EventRows list={upcomingList} />
        <EventRows list={pastList} />
      </SectionListBody>
    </Section>
  );
}
