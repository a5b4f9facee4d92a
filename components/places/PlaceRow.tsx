import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTextWidth } from '@/components/ui/font-scale';
import { Touchable } from '@/components/ui/Touchable';
import { formatKnownFor } from '@/lib/format/place';
import { joinFacts } from '@/lib/format/text';
import { SPACE } from '@/theme/tokens';

import { OpenStatusLine } from './OpenStatusLine';
import { PlaceFacts, type PlaceFactsProps } from './PlaceFacts';
import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceRowProps extends PlaceFactsProps {
  /** Precedes the name, for a numbered result. */
  titlePrefix?: string;
}

const THUMBNAIL_SIZE = 64;
/** Below this, large text needs the whole row, and the opening status needs more than one line. */
export const MIN_FULL_ROW_TEXT_WIDTH = 260;

/** Where a divider between two rows starts. */
export const PLACE_ROW_TEXT_INSET = THUMBNAIL_SIZE + SPACE.md;

/** A place in any list. A tap opens its detail. */
export const PlaceRow = memo(function PlaceRow({
  place,
  titlePrefix,
  origin,
  showsCategory,
}: PlaceRowProps): ReactNode {
  const isNarrow = useTextWidth() < MIN_FULL_ROW_TEXT_WIDTH;
  const [firstKnownFor] = place.knownFor;

  return (
    <Touchable onPress={() => router.push(`/place/${place.id}`)} style={styles.row}>
      {!isNarrow && <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {joinFacts(titlePrefix, place.name)}
        </AppText>
        <PlaceFacts place={place} origin={origin} showsCategory={showsCategory} />
        <OpenStatusLine
          place={place}
          suffix={firstKnownFor && formatKnownFor(firstKnownFor)}
          numberOfLines={isNarrow ? undefined : 2}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  text: { flex: 1, gap: 1 },
});
