import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openPhoto } from '@/components/photos/open-photo';
import { AppText } from '@/components/ui/AppText';
import { ErrorView } from '@/components/ui/ErrorView';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import type { PetEvent } from '@/domain/events/schemas';
import { getEventExcerpt, type ReportCase } from '@/domain/moderation/report-cases';
import { useEvent } from '@/hooks/events/use-event';
import { useMember } from '@/hooks/members/use-member';
import { useReportedComment, useReportedReview } from '@/hooks/moderation/use-reported-content';
import { usePhoto } from '@/hooks/photos/use-photos';
import { usePlace } from '@/hooks/places/use-place';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { EVENT_TYPE_ICONS } from '@/theme/icons';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { ReportedText } from './ReportedText';

const PHOTO_SKELETON_HEIGHT = 220;

interface TargetProps {
  id: string;
  excerpt: string;
}

function EventLink({ event }: { event: PetEvent }): ReactNode {
  return (
    <ListRow
      icon={EVENT_TYPE_ICONS[event.type]}
      title={event.title}
      subtitle={joinFacts(t(`eventTypes.${event.type}`), event.placeName ?? event.city)}
      onPress={() => router.push(`/event/${event.id}`)}
    />
  );
}

function ReportedEvent({ id, excerpt }: TargetProps): ReactNode {
  const event = useEvent(id).data;
  const isRemoved = event === null || event?.status === 'removed';
  return (
    <>
      <ReportedText
        excerpt={excerpt}
        currentText={isRemoved ? null : event && getEventExcerpt(event)}
      />
      {event && <EventLink event={event} />}
    </>
  );
}

function ReportedComment({ id, excerpt, eventId }: TargetProps & { eventId: string }): ReactNode {
  const comment = useReportedComment(eventId, id).data;
  const event = useEvent(eventId).data;
  const isRemoved = comment === null || comment?.status === 'removed';
  return (
    <>
      <ReportedText excerpt={excerpt} currentText={isRemoved ? null : comment?.text} />
      {event && <EventLink event={event} />}
    </>
  );
}

function ReportedReview({ id, excerpt, placeId }: TargetProps & { placeId: string }): ReactNode {
  const review = useReportedReview(placeId, id).data;
  const place = usePlace(placeId).data;
  return (
    <>
      <ReportedText excerpt={excerpt} currentText={review && review.text} />
      {place && (
        <ListRow
          icon="star-outline"
          title={place.name}
          subtitle={joinFacts(
            t(`categories.${place.category}`),
            review && t('reportQueue.stars', { count: review.stars })
          )}
          onPress={() => router.push(`/place/${placeId}`)}
        />
      )}
    </>
  );
}

function ReportedPhoto({ id }: Pick<TargetProps, 'id'>): ReactNode {
  const styles = useStyles();
  const { data: photo, error, refetch } = usePhoto(id);
  if (photo === null) return <ReportedText excerpt="" currentText={null} />;
  if (photo === undefined) {
    if (error) return <ErrorView error={error} onRetry={refetch} />;
    return <Skeleton height={PHOTO_SKELETON_HEIGHT} radius={RADII.input} />;
  }
  return (
    <>
      <Touchable accessibilityLabel={t('reportQueue.photoLabel')} onPress={() => openPhoto(id)}>
        <Image
          source={photo.thumbnailUrl}
          contentFit="contain"
          style={[styles.photo, { aspectRatio: Math.max(1, photo.width / photo.height) }]}
        />
      </Touchable>
      <AppText variant="caption" tone="secondary">
        {t(`reportQueue.photoContexts.${photo.context}`)}
      </AppText>
    </>
  );
}

/** The card already shows the member, so this adds only a name that has changed since. */
function ReportedMember({ id, excerpt }: TargetProps): ReactNode {
  const member = useMember(id).data;
  if (!member || member.displayName === excerpt) return null;
  return <ReportedText excerpt={excerpt} currentText={member.displayName} />;
}

/** What was reported, with a link to where it appears. */
export function ReportedContent({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { target, excerpt } = reportCase;
  switch (target.type) {
    case 'event':
      return <ReportedEvent id={target.id} excerpt={excerpt} />;
    case 'comment':
      return <ReportedComment id={target.id} eventId={target.eventId} excerpt={excerpt} />;
    case 'review':
      return <ReportedReview id={target.id} placeId={target.placeId} excerpt={excerpt} />;
    case 'photo':
      return <ReportedPhoto id={target.id} />;
    case 'user':
      return <ReportedMember id={target.id} excerpt={excerpt} />;
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  photo: { width: '100%', borderRadius: RADII.input, backgroundColor: colors.fill },
}));
