import type { ReactNode } from 'react';

import { PlaceHistoryScreen } from '@/components/places/PlaceHistoryScreen';
import { OwnReviewRow } from '@/components/reviews/OwnReviewRow';
import { Divider } from '@/components/ui/Divider';
import { useOwnReviews } from '@/hooks/reviews/use-reviews';
import { t } from '@/locales/translate';

export default function OwnReviewsScreen(): ReactNode {
  return (
    <PlaceHistoryScreen
      title={t('reviews.ownTitle')}
      guestPrompt={t('reviews.signInMessage')}
      empty={{
        icon: 'star-outline',
        title: t('reviews.noneTitle'),
        message: t('reviews.ownEmptyMessage'),
      }}
      list={useOwnReviews()}
      getKey={review => review.placeId}
      getPlaceId={review => review.placeId}
      renderItem={review => <OwnReviewRow review={review} />}
      Separator={Divider}
    />
  );
}
