import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';

export interface Option<Value> {
  label: string;
  value: Value;
  color?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  name: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** Makes the choice optional: tapping the chosen chip again calls this. */
  onClear?: () => void;
}

export function ChipChoice<Value>({
  name,
  options,
  value,
  onChange,
  onClear,
}: Props<Value>): ReactNode {
  if (options.length === 0) return null;
  return (
    <View role="group" aria-label={name} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          color={option.color}
          selected={option.value === value}
          onPress={() => (option.value === value && onClear ? onClear() : onChange(option.value))}
        />
      ))}
    </View>
  );
}
