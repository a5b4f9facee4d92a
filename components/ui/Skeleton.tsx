import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = SPACE.sm }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}

interface RowSkeletonsProps {
  count?: number;
  pictureSize?: number;
}

/** The loading state of a list of rows with a picture and two lines of text. */
export function RowSkeletons({ count = 4, pictureSize = 64 }: RowSkeletonsProps): ReactNode {
  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible>
      {range(count).map(index => (
        <View key={index} style={styles.row}>
          <Skeleton width={pictureSize} height={pictureSize} radius={RADII.input} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 10 },
});
