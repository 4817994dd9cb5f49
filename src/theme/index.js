import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette } from './palettes';

export * from './tokens';

export const themes = {
  light: { isDark: false, colors: lightPalette },
  dark: { isDark: true, colors: darkPalette },
};

export const ThemeContext = createContext(themes.light);

/** Returns `{colors, isDark}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `getStyles(theme)` for the current theme. */
export function createStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(themes.light));
  const darkStyles = StyleSheet.create(getStyles(themes.dark));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
