import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/ui/Illustration';
import { EVENT_HUES, getTint } from '@/theme/themes';
import { SPACE } from '@/theme/tokens';

export function WalkScene(): ReactNode {
  return (
    <View style={styles.scene}>
      <Illustration name="deciduous-tree" size={56} />
      <Illustration name="service-dog" size={88} />
      <Illustration name="deciduous-tree" size={72} />
    </View>
  );
}

/** Replaces the map for a walk without a route. `children` go below the scene. */
export function WalkCover({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.cover}>
      <WalkScene />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACE.xs },
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    backgroundColor: getTint(EVENT_HUES.walk),
  },
});
