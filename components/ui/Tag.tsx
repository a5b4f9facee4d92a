import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { RADII, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export type StatusTone = 'text' | 'positive' | 'caution' | 'negative';

export function useStatusFill(tone: StatusTone): string {
  const { colors } = useTheme();
  return tone === 'text' ? colors.fill : colors[`${tone}Fill`];
}

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: StatusTone;
}

/** A label that cannot be tapped. */
export function Tag({ label, icon, tone = 'text' }: TagProps): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: useStatusFill(tone) }]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
