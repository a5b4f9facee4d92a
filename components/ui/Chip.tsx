import type { ReactNode } from 'react';

import type { IconName } from '@/theme/icons';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: string;
  /** For use over the map. */
  isFloating?: boolean;
}

const CHIP_HEIGHT = 36;
const HIT_SLOP = (SIZES.touchTarget - CHIP_HEIGHT) / 2;

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconColor,
  isFloating,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}
    >
      {icon && (
        <Icon name={icon} size={17} tone={tone} color={isSelected ? undefined : iconColor} />
      )}
      <AppText
        variant="secondaryStrong"
        tone={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  floating: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    boxShadow: shadows.chip,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  label: { fontSize: 14, flexShrink: 1 },
}));
