import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Touchable } from '@/components/ui/Touchable';
import type { Review } from '@/domain/reviews/schemas';
import { useNow } from '@/hooks/core/use-format-context';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { Stars } from './Stars';

interface ReviewLayoutProps {
  review: Review;
  /** The author on a place's screen, and the place in the member's own list. */
  title: string;
  picture: ReactNode;
  menu: ReactNode;
  onPressTitle?: () => void;
}

export function ReviewLayout({
  review,
  title,
  picture,
  menu,
  onPressTitle,
}: ReviewLayoutProps): ReactNode {
  const timeAgo = formatTimeAgo(review.createdAt, useNow());
  const isEdited = review.updatedAt > review.createdAt;

  return (
    <View style={styles.review}>
      <View style={styles.row}>
        <Touchable
          disabled={!onPressTitle}
          onPress={onPressTitle}
          style={[styles.row, styles.fill]}
        >
          {picture}
          <View style={styles.fill}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <View style={styles.facts}>
              <Stars count={review.stars} />
              <AppText variant="secondary" tone="secondary">
                {joinFacts(timeAgo, isEdited && t('reviews.edited'))}
              </AppText>
            </View>
          </View>
        </Touchable>
        <View style={styles.menu}>{menu}</View>
      </View>
      {review.text !== '' && <AppText>{review.text}</AppText>}
      {review.isHidden && <Banner icon="eye-off-outline" message={t('reviews.hiddenNotice')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: SPACE.sm, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  menu: { marginHorizontal: -SPACE.sm },
});
