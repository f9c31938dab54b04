import { PALETTES } from './tokens';

export const NAMED_SUBJECT_COLORS = {
  Coral: '#F46D75',
  Teal: '#2EC4B6',
  Yellow: '#F3C44B',
  Violet: '#5A4FCF',
  Blue: '#4F9DDE',
  Orange: '#F5934B',
  Green: '#63C56B',
  Pink: '#EE86C3',
  Sky: '#7AD3F0',
  Lilac: '#B59AF2',
  Lime: '#B5D354',
  Sand: '#C9A583',
};

export const SUBJECT_COLORS = Object.values(NAMED_SUBJECT_COLORS);

/** WCAG's relative luminance. */
function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

// The luminance at which white and navy text have the same contrast.
const EQUAL_CONTRAST = 0.2;

/** Navy or white, whichever reads better on the colour. */
export function inkOn(color: string): string {
  return luminance(color) > EQUAL_CONTRAST ? PALETTES.dark.navy : PALETTES.dark.white;
}

/** The colour as a see-through tint. */
export function translucent(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
