import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { configureFonts, DefaultTheme as PaperDefaults, type MD3Theme } from 'react-native-paper';
import { FONTS } from './tokens';
import type { Theme } from './useTheme';

// Poppins lacks most scripts. Phones fall back by themselves; a browser would pick a serif.
const fontFamily = Platform.select({
  web: `${FONTS.regular}, system-ui, sans-serif`,
  default: FONTS.regular,
});

export function paperTheme({ mode, colors, reducesMotion }: Theme): MD3Theme {
  return {
    // Importing MD3DarkTheme would bundle all of Paper, and every colour that shows is set here.
    ...PaperDefaults,
    dark: mode === 'dark',
    animation: { scale: reducesMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...PaperDefaults.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.card,
      onSurface: colors.ink,
      onSurfaceVariant: colors.quiet,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: { ...PaperDefaults.colors.elevation, level3: colors.card },
    },
  };
}

export function navigationTheme({ mode, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.ink,
      border: colors.line,
      notification: colors.red,
    },
  };
}
