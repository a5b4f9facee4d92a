import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE } from '@/components/photos/AvatarField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

export function EditProfileSkeleton(): ReactNode {
  return (
    <Screen isDismissible title={t('profileForm.title')}>
      <ScrollBody>
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.form}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
          <Skeleton height={SIZES.button} radius={RADII.input} />
          <Skeleton height={SIZES.button} radius={RADII.input} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { alignItems: 'center', gap: SPACE.xl } });
