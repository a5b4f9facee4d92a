import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getRegionContaining } from '@/domain/geo/bounds';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useAdapters } from '@/hooks/core/use-dependencies';

export interface StaticMapPin {
  position: Coordinates;
  content: ReactNode;
}

interface StaticMapProps {
  pins: StaticMapPin[];
  /** The least distance shown around the pins. */
  minRadiusM?: number;
  /** The height covered at the bottom, which the provider's logo must stay above. */
  bottomInset?: number;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** A map that cannot be moved, fitted to its pins. */
export function StaticMap({
  pins,
  minRadiusM = 300,
  bottomInset,
  style,
}: StaticMapProps): ReactNode {
  const { map } = useAdapters();
  const [firstPoint, ...otherPoints] = pins.map(pin => pin.position);
  if (!firstPoint) return null;
  const region = getRegionContaining([firstPoint, ...otherPoints], minRadiusM);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <map.View
        key={JSON.stringify(region)}
        initialRegion={region}
        isInteractive={false}
        bottomInset={bottomInset}
      >
        {pins.map(({ position, content }, index) => (
          <map.Marker key={index} position={position}>
            {content}
          </map.Marker>
        ))}
      </map.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
