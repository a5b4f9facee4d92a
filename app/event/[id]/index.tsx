import type { ReactNode } from 'react';

import { EventDetail } from '@/components/event-detail/EventDetail';
import { EventLoader } from '@/components/event-detail/EventLoader';
import { DetailSkeleton } from '@/components/ui/DetailScreen';

export default function EventScreen(): ReactNode {
  return (
    <EventLoader skeleton={<DetailSkeleton />}>
      {loadedEvent => <EventDetail {...loadedEvent} />}
    </EventLoader>
  );
}
