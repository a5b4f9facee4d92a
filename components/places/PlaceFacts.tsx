import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { PlaceSummary } from '@/domain/places/schemas';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { formatRating } from '@/lib/format/place';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

export interface PlaceFactsProps {
  place: PlaceSummary;
  /** Where the distance is measured from; the device by default. */
  origin?: Coordinates;
  /** False where every row has the same category. */
  showsCategory?: boolean;
}

/** The rating, category and distance. What does not fit beside the rating moves below it. */
export function PlaceFacts({ place, origin, showsCategory = true }: PlaceFactsProps): ReactNode {
  const distanceLabel = useDistanceLabel(place, origin);
  const rating = formatRating(place);
  const details = joinFacts(showsCategory && t(`categories.${place.category}`), distanceLabel);

  return (
    <View style={styles.facts}>
      {rating && <Icon name="star" size={15} />}
      {rating && (
        <AppText variant="secondary" tone="secondary">
          {details ? `${rating} ·` : rating}
        </AppText>
      )}
      <AppText variant="secondary" tone="secondary" style={styles.details}>
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  details: { flexShrink: 1 },
});
