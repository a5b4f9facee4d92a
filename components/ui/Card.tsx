import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

/** A raised surface without padding, so that a picture can reach its edges. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
}));
