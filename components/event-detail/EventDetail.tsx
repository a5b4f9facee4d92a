import type { ReactNode } from 'react';

import { CommentsSection } from '@/components/comments/CommentsSection';
import { EventCover } from '@/components/events/EventCover';
import { HostPanel } from '@/components/hosting/HostPanel';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Section } from '@/components/ui/Section';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { canComment } from '@/domain/comments/rules';
import { hasEventEnded } from '@/domain/events/time-filter';
import { hasAttended, isOpenForRsvps } from '@/domain/rsvps/rules';
import { useNow } from '@/hooks/core/use-format-context';
import { useEventLinks } from '@/hooks/events/use-event-links';
import { usePhoto } from '@/hooks/photos/use-photos';
import { t } from '@/locales/translate';

import { EventFacts } from './EventFacts';
import { EventHeaderActions } from './EventHeaderActions';
import { EventHeading } from './EventHeading';
import type { LoadedEvent } from './EventLoader';
import { EventMapSection } from './EventMapSection';
import { EventNotice } from './EventNotice';
import { OtherDatesSection } from './OtherDatesSection';
import { RsvpBar } from './RsvpBar';

export function EventDetail({ event, rsvp, isHost, isStale, refetch }: LoadedEvent): ReactNode {
  const now = useNow();
  const { shareEvent } = useEventLinks(event);
  const ownCover = usePhoto(isHost ? event.coverPhotoId : null).data;
  const isCoverPending = ownCover?.status === 'pending';
  const hasEnded = hasEventEnded(event, now);

  function renderFooter(): ReactNode {
    if (!isHost) return !hasEnded && <RsvpBar event={event} rsvp={rsvp} />;
    return (
      isOpenForRsvps(event, now) && (
        <Button icon="export-variant" label={t('eventDetail.invite')} onPress={shareEvent} />
      )
    );
  }

  return (
    <DetailScreen
      title={event.title}
      picture={
        <EventCover
          type={event.type}
          url={isCoverPending ? ownCover.url : event.coverUrl}
          illustrationSize={104}
          isWide
        />
      }
      headerActions={<EventHeaderActions event={event} />}
      footer={renderFooter()}
      onRefresh={refetch}
    >
      {isStale && <StaleBanner onRetry={refetch} />}
      <EventHeading event={event} />
      <EventNotice event={event} isHost={isHost} hasRsvp={Boolean(rsvp)} />
      {isHost && <HostPanel event={event} isCoverPending={isCoverPending} />}
      <EventFacts event={event} isHost={isHost} />
      {hasEnded && event.status === 'live' && (
        <PhotoGallery
          context="gallery"
          contextId={event.id}
          title={t('eventDetail.photos')}
          canAdd={hasAttended(event, isHost ? 'host' : (rsvp?.state ?? null), now)}
          signInPrompt={t('eventDetail.photosSignInPrompt')}
        />
      )}
      {event.description !== '' && (
        <Section title={t('eventDetail.about')}>
          <AppText selectable>{event.description}</AppText>
        </Section>
      )}
      {event.seriesId && <OtherDatesSection seriesId={event.seriesId} eventId={event.id} />}
      <EventMapSection event={event} />
      <CommentsSection event={event} isOpen={canComment(event, isHost || Boolean(rsvp))} />
    </DetailScreen>
  );
}
