import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../ui/Hint';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** The control keeps the label as its name for screen readers. */
  hideLabel?: boolean;
}

/** A label above a control, and its error below. */
export function Field({
  label,
  error,
  hideLabel,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="quiet">
          {label}
        </Text>
      )}
      {children}
      <Hint tone="danger">{error}</Hint>
    </View>
  );
}
