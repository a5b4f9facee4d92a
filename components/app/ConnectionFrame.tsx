import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/hooks/core/use-connection';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const BANNER_HEIGHT = 26;

/** Shows the offline banner under the status bar, and adds its height to the top inset. */
export function ConnectionFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const top = insets.top + BANNER_HEIGHT;

  return (
    <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top }}>
      <View testID="root-layout" style={styles.frame}>
        {children}
      </View>
      {!isOnline && (
        <View
          role="status"
          aria-live="polite"
          style={[styles.banner, { height: top, paddingTop: insets.top }]}
        >
          <Icon name="wifi-off" size={15} tone="caution" />
          <AppText variant="captionStrong" tone="caution" maxFontSizeMultiplier={1.3}>
            {t('common.noConnection')}
          </AppText>
        </View>
      )}
    </SafeAreaInsetsContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    backgroundColor: colors.cautionFill,
  },
}));
