import type { ReactNode } from 'react';
import { formatMinutes } from '@foredue/core/text/duration';
import { ChipChoice, type ChoiceProps } from '../ui/ChipChoice';

interface Props extends Omit<ChoiceProps<number>, 'options'> {
  usual: readonly number[];
  onClear?: () => void;
}

/** The usual lengths of time, and the present one if it is not among them. */
export function MinuteChips({ usual, ...choice }: Props): ReactNode {
  const lengths = [...new Set([...usual, ...(choice.value ? [choice.value] : [])])].sort(
    (a, b) => a - b,
  );
  return (
    <ChipChoice
      {...choice}
      options={lengths.map((value) => ({ value, label: formatMinutes(value) }))}
    />
  );
}
