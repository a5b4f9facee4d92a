import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

/** A photo above a sheet that starts with the brand. The photo takes the height that is left. */
export function WelcomeLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.picture}>
          <Image
            aria-hidden
            source={require('@/assets/photos/dog-golden-retriever.jpg')}
            contentPosition={{ top: '25%', left: '60%' }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, SPACE.xs) }]}>
          <View style={styles.brand}>
            <View style={styles.mark}>
              <Icon name="paw" size={18} tone="onAction" />
            </View>
            <AppText variant="bodyStrong">{t('common.appName')}</AppText>
          </View>
          {children}
        </View>
      </ScrollView>
      <IconButton
        variant="floating"
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={goBack}
        style={[styles.close, { top: insets.top + SPACE.sm }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 180, backgroundColor: colors.fill },
  sheet: {
    marginTop: -RADII.sheet,
    paddingTop: SPACE.xl,
    paddingHorizontal: SPACE.edge,
    gap: SPACE.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  mark: {
    width: 30,
    height: 30,
    borderRadius: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
  close: { position: 'absolute', right: SPACE.lg },
}));
