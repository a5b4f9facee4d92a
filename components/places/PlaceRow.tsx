import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { PlaceSummary } from '@/domain/places/schemas';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { formatKnownFor, formatRating } from '@/lib/format/place';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { OpenStatusLine } from './OpenStatusLine';
import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceRowProps {
  place: PlaceSummary;
  /** Precedes the name, for a numbered result. */
  titlePrefix?: string;
  /** Where the distance is measured from; the device by default. */
  origin?: Coordinates;
}

const THUMBNAIL_SIZE = 64;

/** Where a divider between two rows starts. */
export const PLACE_ROW_TEXT_INSET = THUMBNAIL_SIZE + SPACE.md;

/** A place in any list. A tap opens its detail. */
export function PlaceRow({ place, titlePrefix, origin }: PlaceRowProps): ReactNode {
  const distanceLabel = useDistanceLabel(place, origin);
  const rating = formatRating(place);
  const [firstKnownFor] = place.knownFor;

  return (
    <Touchable onPress={() => router.push(`/place/${place.id}`)} style={styles.row}>
      <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {joinFacts(titlePrefix, place.name)}
        </AppText>
        <View style={styles.facts}>
          {rating && <Icon name="star" size={15} />}
          <AppText variant="secondary" tone="secondary" numberOfLines={1} style={styles.text}>
            {joinFacts(rating, t(`categories.${place.category}`), distanceLabel)}
          </AppText>
        </View>
        <OpenStatusLine
          place={place}
          suffix={firstKnownFor && formatKnownFor(firstKnownFor)}
          numberOfLines={1}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  text: { flex: 1, gap: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
