import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Fields side by side, or stacked where they don't fit. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) =>
        field ? <View className="grow basis-40">{field}</View> : null,
      )}
    </View>
  );
}
