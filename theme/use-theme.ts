import { memoize } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** `StyleSheet.create` for styles that depend on the theme. Each theme's sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(defineStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
