import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** The glyph's tip is 10 of its 24 units below its centre. */
const TIP_OFFSET_RATIO = 10 / 24;

/** A pin whose tip is at the centre of its parent. */
export function CenterPin({ size = 48 }: { size?: number }): ReactNode {
  return (
    <View style={styles.overlay}>
      <View style={{ transform: [{ translateY: -size * TIP_OFFSET_RATIO }] }}>
        <Icon name="map-marker" size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
