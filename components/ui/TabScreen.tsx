import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { AppText } from './AppText';
import { FontScaleLimitContext } from './font-scale';

interface TabScreenProps {
  title?: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The title is already large, and shares its line with `headerAction`. */
const HEADER_FONT_SCALE_LIMIT = 1.15;

/** A tab's screen with its large title. `ScrollBody` and `PagedList` clear the tab bar. */
export function TabScreen({ title, headerAction, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      {title && (
        <View style={styles.header}>
          <FontScaleLimitContext value={HEADER_FONT_SCALE_LIMIT}>
            <AppText variant="display" style={styles.title}>
              {title}
            </AppText>
            {headerAction}
          </FontScaleLimitContext>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: SIZES.touchTarget,
    marginTop: SPACE.md,
    paddingHorizontal: SPACE.edge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  title: { flex: 1 },
}));
