import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { FONTS, type Palette } from './tokens';

export function chartTheme(colors: Palette): CartesianChartTheme {
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.raised,
    axis: colors.raised,
    text: colors.ink,
    mutedText: colors.quiet,
    typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
  };
}

/** From a little focus to the most. The more there was, the further it stands out from the card. */
export const HEAT_COLORS = {
  dark: ['#443A8F', '#5D3EDA', '#9581F7', '#CFC6FF'],
  light: ['#D3CBFA', '#A99BFF', '#6F53E3', '#3F2E91'],
};
