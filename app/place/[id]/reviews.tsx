import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceLoader } from '@/components/places/PlaceLoader';
import { ReviewList } from '@/components/reviews/ReviewList';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/locales/translate';

export default function PlaceReviewsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PlaceLoader placeId={id}>
      {place => (
        <Screen title={t('reviews.title')}>
          <ReviewList place={place} />
        </Screen>
      )}
    </PlaceLoader>
  );
}
