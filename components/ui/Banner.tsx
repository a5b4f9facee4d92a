import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type StatusTone, useStatusFill } from './Tag';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: StatusTone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'caution', action }: BannerProps): ReactNode {
  return (
    <View role="status" style={[styles.banner, { backgroundColor: useStatusFill(tone) }]}>
      <Icon name={icon} size={20} tone={tone} />
      <AppText variant="secondary" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="secondaryStrong" tone={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
  action: { minHeight: SIZES.touchTarget, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
