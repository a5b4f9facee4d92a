import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above and the error or hint below any form control. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" tone="secondary">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          variant="caption"
          tone={error ? 'negative' : 'secondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
