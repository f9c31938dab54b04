import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/theme/useTheme';

export function Loading({ name = 'Loading' }: { name?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center p-10">
      <ActivityIndicator aria-label={name} size="large" color={colors.accent} />
    </View>
  );
}
