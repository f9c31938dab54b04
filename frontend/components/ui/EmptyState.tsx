import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Set where the title is the screen's heading. */
  level?: 1;
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, level, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={36} tone="accent" />
      </View>
      <Text variant="heading" level={level} className="max-w-full text-center">
        {title}
      </Text>
      {detail !== undefined && (
        <Text tone="quiet" className="w-full max-w-sm text-center">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}
