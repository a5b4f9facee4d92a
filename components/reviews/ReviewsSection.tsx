import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SectionListBody } from '@/components/ui/SectionListBody';
import type { Place } from '@/domain/places/schemas';
import { REVIEW_PREVIEW_COUNT } from '@/domain/reviews/schemas';
import { useOwnReview, usePlaceReviews } from '@/hooks/reviews/use-reviews';
import { usePostAction } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { RatingSummary } from './RatingSummary';
import { ReviewRow } from './ReviewRow';
import { StarPicker } from './StarPicker';

export function ReviewsSection({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const reviews = usePlaceReviews(place.id);
  const ownStatus = useOwnReview(place.id).data?.status;
  const isOwnRemoved = ownStatus === 'removed';
  const openForm = usePostAction(t('reviews.prompt', { name: place.name }), (stars?: number) =>
    router.push({ pathname: '/place/[id]/review', params: { id: place.id, stars } })
  );
  const writeAction = {
    label: t(ownStatus === 'visible' ? 'reviews.edit' : 'reviews.write'),
    onPress: openForm,
  };

  // The rating still counts the reviews that a block hides from this member.
  const hasReviews = place.starCounts.some(count => count > 0);
  const invitation = (
    <View style={styles.invitation}>
      <AppText variant="bodyStrong">
        {t(hasReviews ? 'reviews.addTitle' : 'reviews.noneTitle')}
      </AppText>
      <AppText variant="secondary" tone="secondary" style={styles.message}>
        {t('reviews.noneMessage')}
      </AppText>
      <StarPicker value={0} onChange={openForm} />
    </View>
  );

  return (
    <Section title={t('reviews.title')} action={isOwnRemoved ? undefined : writeAction}>
      <RatingSummary place={place} />
      {isOwnRemoved && <Banner icon="shield-alert-outline" message={t('reviews.removedNotice')} />}
      <SectionListBody
        list={reviews}
        skeletonSize={SIZES.touchTarget}
        emptyState={!isOwnRemoved && !reviews.hasNextPage && invitation}
      >
        {reviews.items.slice(0, REVIEW_PREVIEW_COUNT).map(review => (
          <ReviewRow key={review.authorId} review={review} />
        ))}
      </SectionListBody>
      {(reviews.items.length > REVIEW_PREVIEW_COUNT || reviews.hasNextPage) && (
        <Button
          variant="outline"
          isCompact
          label={t('reviews.seeAll')}
          onPress={() => router.push(`/place/${place.id}/reviews`)}
        />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  invitation: {
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  message: { textAlign: 'center' },
}));
