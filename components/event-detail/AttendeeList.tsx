import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowSkeletons } from '@/components/ui/Skeleton';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventEnded } from '@/domain/events/time-filter';
import { isOpenForRsvps } from '@/domain/rsvps/rules';
import type { RsvpState } from '@/domain/rsvps/schemas';
import { useNow } from '@/hooks/core/use-format-context';
import { useEventLinks } from '@/hooks/events/use-event-links';
import { useAttendees } from '@/hooks/rsvps/use-rsvp';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { AttendeeRow } from './AttendeeRow';

export function AttendeeList({ event }: { event: PetEvent }): ReactNode {
  const now = useNow();
  const [state, setState] = useState<RsvpState>('going');
  const list = useAttendees(event.id, state);
  const { shareEvent } = useEventLinks(event);
  const isOpen = isOpenForRsvps(event, now);
  const hasTakenPlace = event.status === 'live' && hasEventEnded(event, now);
  const title = t(hasTakenPlace ? 'attendees.pastTitle' : 'attendees.title');

  const goingKey = hasTakenPlace ? 'attendees.wentTab' : 'attendees.goingTab';
  const tabs: { value: RsvpState; label: string }[] = [
    { value: 'going', label: t(goingKey, { count: event.goingCount }) },
    { value: 'interested', label: t('attendees.interestedTab', { count: event.interestedCount }) },
  ];
  return (
    <Screen title={title}>
      <PagedList
        list={list}
        getKey={rsvp => rsvp.userId}
        renderItem={rsvp => <AttendeeRow rsvp={rsvp} />}
        header={<SegmentedControl options={tabs} value={state} onChange={setState} />}
        skeleton={<RowSkeletons count={6} pictureSize={SIZES.touchTarget} />}
        emptyState={
          <EmptyState
            illustration="paw-prints"
            title={t('attendees.emptyTitle')}
            message={t(isOpen ? 'attendees.emptyMessage' : 'errors.rsvps_closed')}
            action={isOpen ? { label: t('common.share'), onPress: shareEvent } : undefined}
          />
        }
      />
    </Screen>
  );
}
