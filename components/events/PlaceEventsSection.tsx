import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { useNextEvents } from '@/hooks/events/use-public-events';
import { t } from '@/locales/translate';

import { EventRows } from './EventRows';

/** Renders nothing for a place without upcoming events. */
export function PlaceEventsSection({ placeId }: { placeId: string }): ReactNode {
  const list = useNextEvents('placeId', placeId);
  if (list.items.length === 0) return null;
  return (
    <Section title={t('eventSections.atPlace')}>
      <EventRows list={list} />
    </Section>
  );
}
