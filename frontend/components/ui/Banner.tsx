import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  tone?: 'accent' | 'warning';
  /** Compact, plain buttons. */
  children?: ReactNode;
}

export function Banner({ icon, message, tone = 'warning', children }: Props): ReactNode {
  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center rounded-2xl border border-line pl-4 pr-1"
    >
      <View className="grow basis-40 flex-row items-center gap-3 py-3 pr-3">
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="small" className="flex-1">
          {message}
        </Text>
      </View>
      <View className="ml-auto flex-row">{children}</View>
    </View>
  );
}
