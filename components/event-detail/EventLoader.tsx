import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorScreen, NotFoundScreen } from '@/components/ui/MessageScreen';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { PetEvent } from '@/domain/events/schemas';
import type { Rsvp } from '@/domain/rsvps/schemas';
import { useEvent } from '@/hooks/events/use-event';
import { useUpcomingHostedEvents } from '@/hooks/events/use-own-events';
import { useIsHiddenUser } from '@/hooks/members/use-hidden-users';
import { useOwnRsvp } from '@/hooks/rsvps/use-rsvp';
import { useUserId } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

export interface LoadedEvent {
  event: PetEvent;
  /** The member's own RSVP: null without one, and undefined while it loads. */
  rsvp: Rsvp | null | undefined;
  isHost: boolean;
  isStale: boolean;
  refetch: () => Promise<unknown>;
}

interface EventLoaderProps {
  skeleton: ReactNode;
  children: (loadedEvent: LoadedEvent) => ReactNode;
}

/** Follows the event that the route's `id` names, and shows every state in which there is none. */
export function EventLoader({ skeleton, children }: EventLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useUserId();
  const rsvp = useOwnRsvp(id);
  const query = useEvent(id, { isLive: true, isPersisted: Boolean(rsvp) });
  const storedEvent = useUpcomingHostedEvents().items.find(item => item.id === id);
  const event = query.data === undefined ? storedEvent : query.data;
  const isHostBlocked = useIsHiddenUser(event?.hostId);

  if (event === undefined) {
    return query.isError ? <ErrorScreen error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  // An RSVP holder cannot read a removed event, but the RSVP has a copy of its status.
  if (event === null && rsvp?.eventStatus === 'removed') {
    return (
      <NotFoundScreen
        title={t('eventDetail.removedTitle')}
        message={t('eventDetail.removedMessage')}
      />
    );
  }
  if (event === null || isHostBlocked) {
    return (
      <Screen>
        <ScrollBody>
          {/* A refused listener has ended, so it does not see a later approval. */}
          <EmptyState
            illustration="paw-prints"
            title={t('eventDetail.notFoundTitle')}
            message={t('eventDetail.notFoundMessage')}
            action={{ label: t('common.tryAgain'), onPress: query.refetch }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return children({
    event,
    rsvp,
    isHost: userId !== null && userId === event.hostId,
    isStale: query.isError,
    refetch: query.refetch,
  });
}
