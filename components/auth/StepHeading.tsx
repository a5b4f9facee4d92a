import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/theme/tokens';

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant="title">{title}</AppText>
      <AppText variant="secondary" tone="secondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.sm, paddingBottom: SPACE.xs } });
