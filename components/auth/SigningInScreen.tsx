import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export function SigningInScreen(): ReactNode {
  const { colors } = useTheme();
  return (
    <Screen isDismissible>
      <View role="status" style={styles.content}>
        <ActivityIndicator size="large" color={colors.text} />
        <AppText tone="secondary">{t('signIn.signingIn')}</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
});
