import { createContext, use } from 'react';
import { PALETTES, type Palette } from './tokens';

export interface Theme {
  mode: keyof typeof PALETTES;
  colors: Palette;
  reducesMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  mode: 'dark',
  colors: PALETTES.dark,
  reducesMotion: false,
});

/** For colours that a class name cannot give, such as an icon's or a chart's. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
