import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

interface PhotoGridProps {
  /** Gives each child a whole row in the shape of a cover. */
  isWide?: boolean;
  children: ReactNode;
}

/** Lays its children out as squares, three to a row. */
export function PhotoGrid({ isWide, children }: PhotoGridProps): ReactNode {
  const cellStyle = [styles.cell, isWide && styles.wideCell];
  return (
    <View style={styles.grid}>
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: SPACE.xs },
  wideCell: { width: '100%', aspectRatio: 2 },
});
