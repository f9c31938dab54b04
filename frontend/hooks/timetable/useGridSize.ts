import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { browserTextScale } from '@/theme/browserTextScale';
import { useIsWide } from '../device/useIsWide';

/** A cell has room for no more than this. */
export const MAX_GRID_TEXT_SCALE = 1.3;

// As the class names that lay the grid and the side rail out have them.
const RAIL = 224;
const MARGINS = 52;
const SMALLEST_DAY = 48;
const CELL_PADDING = 8;
const LETTER = 6.88;

/** How wide the grid is, and about how many letters fit on a line of one cell. */
export function useGridSize(dayCount: number): { gridWidth: number; letters: number } {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const textScale = Math.min(fontScale * browserTextScale, MAX_GRID_TEXT_SCALE);
  const available = width - left - right - (useIsWide() ? left + RAIL : 0);
  const day = Math.max(SMALLEST_DAY * textScale, (available - MARGINS) / dayCount);
  return {
    gridWidth: Math.floor(MARGINS + day * dayCount),
    letters: Math.floor((day - CELL_PADDING) / (LETTER * textScale)),
  };
}
