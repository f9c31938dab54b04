import path from 'node:path';
// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import { FONTS, PALETTES } from './theme/tokens';

export default {
  content: [path.join(__dirname, '{app,components,theme}/**/*.{ts,tsx}')],
  presets: [nativewind as Config],
  darkMode: 'class',
  // Each weight of Poppins is its own family, so `font-bold` picks the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.dark).map((role) => [role, `var(--${role})`])),
    },
    // In px rather than rem, so that large text in a browser leaves the layout alone, as on a phone.
    spacing: Object.fromEntries(
      Object.entries<string>({ ...defaultTheme.spacing }).map(([step, size]) => [
        step,
        size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
      ]),
    ),
    // A basis is the room that some text needs, so it does grow.
    flexBasis: defaultTheme.spacing,
    extend: {
      fontFamily: Object.fromEntries(
        Object.entries(FONTS).map(([weight, family]) => [
          weight,
          [family, 'system-ui', 'sans-serif'],
        ]),
      ),
      maxWidth: { column: '40rem' },
    },
  },
} satisfies Config;
