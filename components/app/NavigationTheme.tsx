import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/use-theme';

/** Gives the navigators the app's background, which shows behind a screen during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
