import './global.css';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from '@/hooks/device/useReducedMotion';
import { useAppSelector } from '@/store/hooks';
import { paperTheme } from './libraryThemes';
import { ThemeScope } from './ThemeScope';
import { PALETTES } from './tokens';
import { ThemeContext, type Theme } from './useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  const mode = appearance === 'system' ? systemMode : appearance;
  const reducesMotion = useReducedMotion();
  const theme = useMemo(
    (): Theme => ({ mode, colors: PALETTES[mode], reducesMotion }),
    [mode, reducesMotion],
  );
  const paper = useMemo(() => paperTheme(theme), [theme]);

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);
  useEffect(() => {
    // For the system's own dialogs, such as the date picker.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={theme}>
      <ThemeScope className="flex-1 bg-page">
        <StatusBar style={theme.mode === 'dark' ? 'light' : 'dark'} />
        <PaperProvider theme={paper}>{children}</PaperProvider>
      </ThemeScope>
    </ThemeContext>
  );
}
