import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getDisplayedRating } from '@/domain/places/rating';
import type { Place } from '@/domain/places/schemas';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

function StarDistribution({ starCounts }: Pick<Place, 'starCounts'>): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(...starCounts);
  const rows = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  const descriptions = rows.map(({ stars, count }) =>
    t('reviews.distributionRow', {
      stars: t('reviews.starCount', { count: stars }),
      reviews: t('reviews.count', { count }),
    })
  );

  return (
    <View accessible role="img" aria-label={descriptions.join(', ')} style={styles.fill}>
      {rows.map(({ stars, count }) => (
        <View key={stars} style={styles.row}>
          <AppText variant="micro" tone="secondary" style={styles.rowLabel}>
            {stars}
          </AppText>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The displayed average beside its distribution. Renders nothing for a place without a rating. */
export function RatingSummary({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const rating = getDisplayedRating(place);
  if (!rating) return null;

  return (
    <View style={styles.summary}>
      <View accessible>
        <AppText variant="display" role="none">
          {rating.average.toFixed(1)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {rating.isExternal
            ? t('reviews.external')
            : t('reviews.count', { count: rating.reviewCount })}
        </AppText>
      </View>
      {rating.isExternal ? (
        <AppText variant="caption" tone="secondary" style={styles.fill}>
          {t('reviews.externalNote')}
        </AppText>
      ) : (
        <StarDistribution starCounts={place.starCounts} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xl, marginVertical: SPACE.xs },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  rowLabel: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
  bar: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.text },
}));
