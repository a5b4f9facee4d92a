import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { isCancelledOrRemoved } from '@/domain/events/status';
import { useUpcomingOwnEvents } from '@/hooks/events/use-own-events';
import { t } from '@/locales/translate';

import { OwnEventRow } from './OwnEventRow';

const MAX_ROW_COUNT = 3;

export function ComingUpSection(): ReactNode {
  const list = useUpcomingOwnEvents();
  const items = list.items.filter(({ event }) => !isCancelledOrRemoved(event));
  return (
    <Section
      title={t('ownEvents.tabs.upcoming')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('ownEvents.seeAllLabel'),
        onPress: () => router.push('/profile/events?tab=upcoming'),
      }}
    >
      <SectionListBody
        list={{ ...list, items }}
        emptyState={
          <ListRow
            icon="calendar-search"
            title={t('ownEvents.emptyTitles.upcoming')}
            subtitle={t('ownEvents.find')}
            onPress={() => router.navigate('/')}
          />
        }
      >
        {items.slice(0, MAX_ROW_COUNT).map(item => (
          <OwnEventRow key={item.event.id} {...item} />
        ))}
      </SectionListBody>
    </Section>
  );
}
