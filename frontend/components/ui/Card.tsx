import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return <View {...props} className={`gap-3 rounded-3xl bg-card p-5 ${className}`} />;
}
