import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '@/theme/icons';
import { RADII, SIZES } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` is for use over a map or a photo. */
  variant?: 'plain' | 'filled' | 'floating' | 'primary';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} tone={variant === 'primary' ? 'onAction' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  filled: { backgroundColor: colors.fill },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.floating,
  },
  primary: { backgroundColor: colors.action },
  disabled: { opacity: 0.35 },
}));
