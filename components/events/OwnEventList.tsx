import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RowSkeletons } from '@/components/ui/Skeleton';
import type { List } from '@/hooks/core/use-list';
import {
  type OwnEvent,
  useAttendedOwnEvents,
  useHostedOwnEvents,
  useUpcomingOwnEvents,
} from '@/hooks/events/use-own-events';
import { t } from '@/locales/translate';

import { COVER_SIZE } from './EventRow';
import { OwnEventRow } from './OwnEventRow';

export const OWN_EVENT_TABS = ['upcoming', 'hosted', 'attended'] as const;
type OwnEventTab = (typeof OWN_EVENT_TABS)[number];

function OwnEventList({ tab, list }: { tab: OwnEventTab; list: List<OwnEvent> }): ReactNode {
  const action =
    tab === 'hosted'
      ? { label: t('ownEvents.host'), onPress: () => router.push('/host') }
      : { label: t('ownEvents.find'), onPress: () => router.dismissTo('/') };
  return (
    <PagedList
      list={list}
      getKey={item => item.event.id}
      renderItem={item => <OwnEventRow {...item} />}
      skeleton={<RowSkeletons pictureSize={COVER_SIZE} />}
      emptyState={
        <EmptyState
          illustration={tab === 'hosted' ? 'party-popper' : 'world-map'}
          title={t(`ownEvents.emptyTitles.${tab}`)}
          message={t(`ownEvents.emptyMessages.${tab}`)}
          action={action}
        />
      }
    />
  );
}

export function UpcomingEventList(): ReactNode {
  return <OwnEventList tab="upcoming" list={useUpcomingOwnEvents()} />;
}

export function HostedEventList(): ReactNode {
  return <OwnEventList tab="hosted" list={useHostedOwnEvents()} />;
}

export function AttendedEventList(): ReactNode {
  return <OwnEventList tab="attended" list={useAttendedOwnEvents()} />;
}
