const inBothModes = {
  action: '#5D3EDA',
  'action-deep': '#3F2E91',
  white: '#FFFFFF',
  navy: '#181727',
  red: '#D22F3C',
  amber: '#FFB938',
  scrim: '#0B0A14B8',
};

const dark = {
  ...inBothModes,
  page: '#181727',
  card: '#262748',
  raised: '#363862',
  line: '#34365A',
  outline: '#8386AD',
  ink: '#FFFFFF',
  quiet: '#B0B0B0',
  accent: '#A99BFF',
  danger: '#FF9AA0',
  warning: '#F3C44B',
  success: '#5FD9CC',
};

export type Palette = typeof dark;
export type ColorRole = keyof Palette;

const light: Palette = {
  ...inBothModes,
  page: '#FDFDFF',
  card: '#ECEFF9',
  raised: '#D4DCF0',
  line: '#D4DCF0',
  outline: '#74789A',
  ink: '#181727',
  quiet: '#4A4D66',
  accent: '#5D3EDA',
  danger: '#B01E2B',
  warning: '#7A4E00',
  success: '#0A675E',
};

export const PALETTES = { dark, light };

export const FONTS = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const RADIUS = { field: 16, card: 24 };
