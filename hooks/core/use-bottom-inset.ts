import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACE } from '@/theme/tokens';

export const HasTabBarContext = createContext(false);

/** The gap between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.md);
}

/** The height that content must clear: the tab bar inside a tab, otherwise the home indicator. */
export function useBottomInset(): number {
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const tabBarOffset = useTabBarOffset();
  return use(HasTabBarContext) ? tabBarOffset + SIZES.tabBar : safeAreaBottom;
}
