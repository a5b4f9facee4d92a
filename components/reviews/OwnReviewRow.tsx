import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { RowSkeletons } from '@/components/ui/Skeleton';
import type { Review } from '@/domain/reviews/schemas';
import { usePlace } from '@/hooks/places/use-place';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { OwnReviewMenu } from './OwnReviewMenu';
import { ReviewLayout } from './ReviewLayout';

/** The member's review under the name of its place. */
export function OwnReviewRow({ review }: { review: Review }): ReactNode {
  const { data: place, isPending } = usePlace(review.placeId);
  if (isPending) return <RowSkeletons count={1} pictureSize={SIZES.touchTarget} />;

  return (
    <ReviewLayout
      review={review}
      title={
        place
          ? joinFacts(place.name, place.isRemoved && t('placeDetail.removedTag'))
          : t('placeDetail.loadFailed')
      }
      picture={<PlaceThumbnail place={place} size={SIZES.touchTarget} />}
      onPressTitle={() => router.push(`/place/${review.placeId}`)}
      menu={<OwnReviewMenu placeId={review.placeId} />}
    />
  );
}
