import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACE } from '@/theme/tokens';

interface SkippableFooterProps {
  skip: { label: string; onPress: () => void };
  action: { label: string; onPress: () => void; isBusy?: boolean };
}

/** The buttons of an optional step, side by side while they fit. */
export function SkippableFooter({ skip, action }: SkippableFooterProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button {...skip} variant="outline" style={styles.skip} />
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.sm },
  skip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.lg },
  action: { flexGrow: 3, flexShrink: 1, paddingHorizontal: SPACE.lg },
});
