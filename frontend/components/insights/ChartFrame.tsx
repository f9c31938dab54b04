import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** What a screen reader says in place of the picture. */
  description: string;
  /** Sets the size. */
  className: string;
  children: (width: number, height: number) => ReactNode;
}

/** Measures the room for a chart, which needs its size in points. */
export function ChartFrame({ description, className, children }: Props): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className={className}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        {width > 0 && children(width, height)}
      </View>
    </View>
  );
}
