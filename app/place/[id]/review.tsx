import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceLoader } from '@/components/places/PlaceLoader';
import { ReviewEditor } from '@/components/reviews/ReviewEditor';
import { MemberGate } from '@/components/ui/MemberGate';
import { t } from '@/locales/translate';

export default function WriteReviewScreen(): ReactNode {
  const { id, stars } = useLocalSearchParams<{ id: string; stars?: string }>();
  return (
    <MemberGate title={t('reviews.write')} prompt={t('reviews.signInMessage')}>
      <PlaceLoader placeId={id}>
        {place => <ReviewEditor place={place} initialStars={Number(stars)} />}
      </PlaceLoader>
    </MemberGate>
  );
}
