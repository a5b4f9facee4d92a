import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

export function ThreadSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.thread}>
      <View style={styles.question}>
        <Skeleton width="50%" height={SIZES.touchTarget} radius={RADII.card} />
      </View>
      <Skeleton width="80%" height={16} />
      <Skeleton height={240} radius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: SPACE.lg, paddingTop: SPACE.lg },
  question: { alignItems: 'flex-end' },
});
