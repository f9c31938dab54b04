import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

/** A level bar, `share` of the width long. The text beside it carries its meaning. */
export function Bar({ share, color }: { share: number; color: string }): ReactNode {
  return (
    <View
      className="h-2 rounded-full"
      style={{ width: `${100 * share}%`, backgroundColor: color }}
    />
  );
}

interface Props {
  label: string;
  value: string;
  children: ReactNode;
}

export function BarRow({ label, value, children }: Props): ReactNode {
  return (
    <View accessible role="listitem" className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="max-w-full">
          {label}
        </Text>
        <Text variant="small" tone="quiet" className="max-w-full">
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}
