import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-3xl bg-card">
      <View className="-mt-px">
        {Children.map(children, (row) =>
          row ? <View className="border-t border-line">{row}</View> : null,
        )}
      </View>
    </View>
  );
}
