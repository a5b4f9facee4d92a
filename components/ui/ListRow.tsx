import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { useTextWidth } from './font-scale';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn on a rounded tile. Use `leading` for an avatar or a picture. */
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** Below this `useTextWidth`, a long word needs the room of the icon. */
const MIN_WIDTH_WITH_ICON = 180;

/** A fact on a detail screen, a setting, or an entry of a menu. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const hasRoomForIcon = useTextWidth() >= MIN_WIDTH_WITH_ICON;
  const tone = isDestructive ? 'negative' : 'text';
  const chevron = onPress && <Icon name="chevron-right" tone="secondary" />;
  const content = (
    <>
      {icon && hasRoomForIcon && (
        <View style={[styles.tile, { backgroundColor: colors.fill }]}>
          <Icon name={icon} tone={tone} />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.input - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 1 },
});
