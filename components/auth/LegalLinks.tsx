import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';

const DOCUMENT_NAMES = ['terms', 'rules', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  return (
    <View style={styles.links}>
      {DOCUMENT_NAMES.map(name => (
        <Touchable
          key={name}
          role="link"
          onPress={() => router.push(`/settings/legal/${name}`)}
          style={styles.link}
        >
          <AppText variant="caption" tone="secondary" style={styles.label}>
            {t(`legal.${name}.title`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACE.sm, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
