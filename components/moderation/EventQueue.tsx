import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useEventQueue } from '@/hooks/moderation/use-event-queue';
import { t } from '@/locales/translate';

import { EVENT_PICTURES_HEIGHT, EventQueueCard } from './EventQueueCard';
import { QueueList } from './QueueList';

export function EventQueue(): ReactNode {
  return (
    <QueueList
      list={useEventQueue()}
      renderCard={event => <EventQueueCard latestEvent={event} />}
      pictureHeight={EVENT_PICTURES_HEIGHT}
      emptyState={
        <EmptyState
          illustration="party-popper"
          title={t('eventQueue.emptyTitle')}
          message={t('eventQueue.emptyMessage')}
        />
      }
    />
  );
}
