import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/use-theme';

import { ActionBar } from './ActionBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** The content of the action bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen with a header. Its child is a `ScrollBody`, a `PagedList` or a map. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
