import {
  createContext,
  type PropsWithChildren,
  useContext,
  useMemo,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import {
  calculateContrast,
  ensureTextContrast,
  mixColors,
  selectTextColor,
} from '../../domain/color';
import { type Colors, darkColors, lightColors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

// Below this contrast with the background, a faint tint of an accent is invisible or gray.
const MIN_TINTABLE_CONTRAST = 1.6;

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function SystemThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

/** Replaces the primary colors with a shop's accent, once it is known. */
export function AccentThemeProvider({
  accentColor,
  children,
}: PropsWithChildren<{ accentColor: string | undefined }>) {
  const baseTheme = useTheme();
  const theme = useMemo(
    () => (accentColor ? applyAccent(baseTheme, accentColor) : baseTheme),
    [baseTheme, accentColor],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

function applyAccent({ colors, isDark }: Theme, accentColor: string): Theme {
  const legibleOnSurface = ensureTextContrast(accentColor, colors.surface);
  const isCloseToBackground =
    calculateContrast(accentColor, colors.background) < MIN_TINTABLE_CONTRAST;
  const primaryContainer = isCloseToBackground
    ? mixColors(colors.surface, accentColor, 0.35)
    : mixColors(colors.background, legibleOnSurface, isDark ? 0.26 : 0.12);
  return {
    isDark,
    colors: {
      ...colors,
      primary: accentColor,
      onPrimary: selectTextColor(accentColor),
      primaryContainer,
      primaryText: ensureTextContrast(legibleOnSurface, primaryContainer),
    },
  };
}
