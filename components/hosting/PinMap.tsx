import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CenterPin } from '@/components/map/CenterPin';
import { StaticMap } from '@/components/map/StaticMap';
import type { Coordinates } from '@/domain/geo/coordinates';

interface PinMapProps {
  position: Coordinates;
  style: StyleProp<ViewStyle>;
}

/** A static map under the same pin as the picker's. */
export function PinMap({ position: { lat, lng }, style }: PinMapProps): ReactNode {
  return (
    <View style={style}>
      <StaticMap
        pins={[{ position: { lat, lng }, content: <View /> }]}
        style={StyleSheet.absoluteFill}
      />
      <CenterPin size={40} />
    </View>
  );
}
