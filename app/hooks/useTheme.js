import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';

const LIGHT_THEME = { scheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME = { scheme: 'dark', colors: DARK_COLORS };
const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet of `buildStyles(colors)` for the current theme. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
