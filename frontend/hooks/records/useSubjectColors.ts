import { useCallback } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectSubjectColors } from '@/store/records/selectors';
import { useTheme } from '@/theme/useTheme';

/** Gives any subject's colour, and a neutral one for work without a subject. */
export function useSubjectColors(): (subject: string | null | undefined) => string {
  const colorOf = useAppSelector(selectSubjectColors);
  const neutral = useTheme().colors.outline;
  return useCallback((subject) => (subject ? colorOf(subject) : neutral), [colorOf, neutral]);
}
