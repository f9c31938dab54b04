import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text level={2} variant="label" tone="quiet">
        {title}
      </Text>
      {children}
    </View>
  );
}
