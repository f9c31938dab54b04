import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Dot({ color }: { color: string }): ReactNode {
  return <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />;
}
