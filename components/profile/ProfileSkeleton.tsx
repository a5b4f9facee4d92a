import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

import { PROFILE_AVATAR_SIZE } from './ProfileHeader';
import { SectionSkeletons } from './SectionSkeletons';
import { SettingsButton } from './SettingsButton';

export function ProfileSkeleton(): ReactNode {
  return (
    <TabScreen>
      <ScrollBody>
        <View style={styles.header}>
          <Skeleton width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} radius={RADII.pill} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={24} />
            <Skeleton width="40%" height={14} />
          </View>
          <SettingsButton />
        </View>
        <Skeleton height={SIZES.touchTarget} radius={RADII.input} />
        <SectionSkeletons />
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  lines: { flex: 1, gap: SPACE.sm },
});
