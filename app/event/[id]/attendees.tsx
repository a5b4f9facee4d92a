import type { ReactNode } from 'react';

import { AttendeeList } from '@/components/event-detail/AttendeeList';
import { EventLoader } from '@/components/event-detail/EventLoader';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { MemberGate } from '@/components/ui/MemberGate';
import { t } from '@/locales/translate';

export default function AttendeesScreen(): ReactNode {
  return (
    <EventLoader skeleton={<LoadingScreen />}>
      {({ event }) => (
        <MemberGate
          title={t('attendees.guestTitle')}
          prompt={t('attendees.signInPrompt', { title: event.title })}
        >
          <AttendeeList event={event} />
        </MemberGate>
      )}
    </EventLoader>
  );
}
