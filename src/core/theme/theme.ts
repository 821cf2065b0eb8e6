import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import type { Contrast } from '@/domain/settings';

import { type Colors, DARK_HIGH_COLORS, HIGH_COLORS, STANDARD_COLORS } from './colors';

export type Theme = {
  colors: Colors;
  isDark: boolean;
  controlBorderWidth: number;
  curveWidths: { sample: number; master: number };
};

export const THEMES: Record<Contrast, Theme> = {
  standard: {
    colors: STANDARD_COLORS,
    isDark: false,
    controlBorderWidth: 1,
    curveWidths: { sample: 2, master: 1.25 },
  },
  high: {
    colors: HIGH_COLORS,
    isDark: false,
    controlBorderWidth: 2,
    curveWidths: { sample: 2.5, master: 1.5 },
  },
  darkHigh: {
    colors: DARK_HIGH_COLORS,
    isDark: true,
    controlBorderWidth: 1,
    curveWidths: { sample: 2.25, master: 1.5 },
  },
};

export const ThemeContext = createContext(THEMES.standard);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createThemedStyles<T extends Record<string, TextStyle>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new Map<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
