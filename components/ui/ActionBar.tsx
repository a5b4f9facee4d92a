import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { BAR_FONT_SCALE_LIMIT, FontScaleLimitContext } from './font-scale';

export const ActionBarHeightContext = createContext(0);

interface ActionBarProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** Holds a screen's main action above the home indicator, and above the keyboard when it opens. */
export function ActionBar({ onHeightChange, children }: ActionBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - SPACE.md }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        style={[styles.bar, { paddingBottom }]}
      >
        <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.edge,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
