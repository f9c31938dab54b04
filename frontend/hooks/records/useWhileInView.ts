import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';

/** Selects only while the screen is in view. A hidden one keeps what it last had, if anything. */
export function useWhileInView<Value>(select: (state: RootState) => Value): Value | undefined {
  const isInView = useIsFocused();
  return useAppSelector(
    (state) => (isInView ? select(state) : undefined),
    (last, next) => !isInView || last === next,
  );
}
