import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../device/useIsWide';

// In rem, as the class names that lay the grid and the side rail out have them.
const RAIL = 14;
const MARGINS = 3.25;
const SMALLEST_DAY = 3;
const CELL_PADDING = 0.5;
const LETTER = 0.43;

// A browser's large text makes the rem larger; a phone's scales the letters alone.
const rem =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) : 16;

/** How wide the grid is, and about how many letters fit on a line of one cell. */
export function useGridSize(dayCount: number): { gridWidth: number; letters: number } {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const available = (width - left - right) / rem - (useIsWide() ? RAIL : 0);
  const day = Math.max(SMALLEST_DAY * fontScale, (available - MARGINS) / dayCount);
  return {
    gridWidth: Math.floor((MARGINS + day * dayCount) * rem),
    letters: Math.floor((day - CELL_PADDING) / (LETTER * fontScale)),
  };
}
