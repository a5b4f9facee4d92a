import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { Place } from '@/domain/places/schemas';
import { usePlaceReviews } from '@/hooks/reviews/use-reviews';
import { t } from '@/locales/translate';

import { RatingSummary } from './RatingSummary';
import { ReviewRow } from './ReviewRow';

export function ReviewList({ place }: { place: Place }): ReactNode {
  return (
    <PagedList
      list={usePlaceReviews(place.id)}
      getKey={review => review.authorId}
      renderItem={review => <ReviewRow review={review} />}
      Separator={Divider}
      header={
        <>
          <AppText variant="heading">{place.name}</AppText>
          <RatingSummary place={place} />
        </>
      }
      emptyState={
        <EmptyState
          icon="star-outline"
          title={t('reviews.noneTitle')}
          message={t('reviews.noneMessage')}
        />
      }
    />
  );
}
