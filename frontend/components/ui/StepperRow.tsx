import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function StepperRow({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format,
}: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-2">
      <Text>{label}</Text>
      <View className="ml-auto flex-row items-center gap-2">
        <IconButton
          kind="secondary"
          icon="remove"
          name={`Lower ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text
          variant="strong"
          aria-live="polite"
          className={`text-center ${format ? 'min-w-24' : 'min-w-8'}`}
        >
          {format?.(value) ?? value}
        </Text>
        <IconButton
          kind="secondary"
          icon="add"
          name={`Raise ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
