import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PlacePin } from '@/components/map/PinDisc';
import { StaticMap } from '@/components/map/StaticMap';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { PlaceCategory } from '@/domain/places/schemas';
import { RADII } from '@/theme/tokens';

interface PlaceMapProps {
  position: Coordinates;
  category: PlaceCategory;
  /** Fills its parent, instead of being a rounded card. */
  isHeader?: boolean;
}

export function PlaceMap({ position, category, isHeader }: PlaceMapProps): ReactNode {
  return (
    <StaticMap
      // Android keeps a marker's bitmap, so a new category needs a new marker.
      key={category}
      pins={[{ position, content: <PlacePin category={category} size={isHeader ? 48 : 40} /> }]}
      bottomInset={isHeader ? RADII.sheet : 0}
      style={isHeader ? StyleSheet.absoluteFill : styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { height: 150, borderRadius: RADII.card } });
