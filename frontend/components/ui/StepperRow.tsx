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
    <View className="flex-row items-center gap-2 px-4 py-3">
      <View className="flex-1">
        <Text variant="small" tone="quiet">
          {label}
        </Text>
        <Text variant="strong" aria-live="polite">
          {format?.(value) ?? value}
        </Text>
      </View>
      <IconButton
        kind="secondary"
        icon="remove"
        name={`Lower ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <IconButton
        kind="secondary"
        icon="add"
        name={`Raise ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
