import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/use-theme';

import { ActionBar, ActionBarHeightContext } from './ActionBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** The background of the header and the status bar. */
  headerColor?: string;
  /** The content of the action bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen with a header. Its child is a `ScrollBody`, a `PagedList` or a map. */
export function Screen({ headerColor, footer, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <View style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: headerColor }}>
        <ScreenHeader {...headerProps} />
      </View>
      <ActionBarHeightContext value={footer ? actionBarHeight : 0}>
        <View style={styles.body}>{children}</View>
      </ActionBarHeightContext>
      {footer && <ActionBar onHeightChange={setActionBarHeight}>{footer}</ActionBar>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
