import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { SPACE } from '@/theme/tokens';

export function PhotoViewerSkeleton(): ReactNode {
  const top = useSafeAreaInsets().top + SPACE.sm;
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ActivityIndicator aria-label={t('common.loading')} color={FIXED_COLORS.white} />
      <IconButton
        variant="floating"
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={goBack}
        style={[styles.close, { top }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: FIXED_COLORS.black },
  close: { position: 'absolute', left: SPACE.lg },
});
