import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/themes';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores taps. */
  isBusy?: boolean;
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<ButtonVariant, Tone> = {
  primary: 'onAction',
  outline: 'text',
  danger: 'onAction',
  link: 'text',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isSelected,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLink = variant === 'link';
  const tone = isDisabled ? 'secondary' : TONES[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      aria-selected={isSelected}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && !isLink && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />}
      <AppText
        variant={isCompact || isLink ? 'secondaryStrong' : 'bodyStrong'}
        tone={tone}
        style={[styles.label, isLink && styles.linkLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACE.lg, gap: 6 },
  primary: { backgroundColor: colors.action },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.negative },
  link: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: { flexShrink: 1, textAlign: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
}));
