import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/theme/icons';
import { MOTION_MS, RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface ToastMessageProps {
  icon: IconName;
  text?: string;
  isVisible: boolean;
}

/** The library keeps a dismissed toast mounted off screen, where a screen reader would find it. */
function ToastMessage({ icon, text, isVisible }: ToastMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} size={20} tone="onAction" />
      <AppText
        variant="secondaryStrong"
        tone="onAction"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastMessage icon="check-circle" text={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage icon="alert-circle" text={text1} isVisible={isVisible} />
  ),
};

/** Toasts appear below the header, so that its buttons stay in reach. */
export function ToastHost(): ReactNode {
  const topOffset = useSafeAreaInsets().top + SIZES.button + SPACE.md;
  const duration = useReducedMotion() ? 0 : MOTION_MS.normal;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={topOffset}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    marginHorizontal: SPACE.edge,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.action,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
}));
