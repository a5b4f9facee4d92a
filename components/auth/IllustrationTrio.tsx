import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import { SPACE } from '@/theme/tokens';

const SIDE_SIZE_RATIO = 0.6;

export interface IllustrationTrioProps {
  names: [left: IllustrationName, center: IllustrationName, right: IllustrationName];
  /** The size of the middle one. */
  size: number;
}

export function IllustrationTrio({
  names: [left, center, right],
  size,
}: IllustrationTrioProps): ReactNode {
  return (
    <View style={styles.row}>
      <Illustration name={left} size={size * SIDE_SIZE_RATIO} />
      <Illustration name={center} size={size} />
      <Illustration name={right} size={size * SIDE_SIZE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACE.sm },
});
