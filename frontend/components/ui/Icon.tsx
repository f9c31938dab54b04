import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorRole } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorRole;
  /** For a subject's colour, which is not a role of the theme. */
  color?: string;
}

/** Decoration only: the control around an icon carries the name. */
export function Icon({ name, size = 22, tone = 'ink', color }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
