import type { ReactNode } from 'react';

import { AttendeeList } from '@/components/event-detail/AttendeeList';
import { EventLoader } from '@/components/event-detail/EventLoader';
import { ListScreenSkeleton } from '@/components/event-detail/ListScreenSkeleton';

export default function AttendeesScreen(): ReactNode {
  return (
    <EventLoader skeleton={<ListScreenSkeleton />}>
      {({ event }) => <AttendeeList event={event} />}
    </EventLoader>
  );
}
