import type { ReactNode } from 'react';
import { View } from 'react-native';
import { inkOn } from '@/theme/subjectColors';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  name: string;
  checked: boolean;
  onPress: () => void;
  color?: string;
  /** Shown beside the circle, as part of the target. */
  children?: ReactNode;
  className?: string;
}

export function Checkbox({
  name,
  checked,
  onPress,
  color,
  children,
  className = '',
}: Props): ReactNode {
  const { colors } = useTheme();
  const fill = color ?? colors.action;
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={checked}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-3 ${className}`}
    >
      <View
        className="h-6 w-6 items-center justify-center rounded-full border-2"
        style={{
          borderColor: checked ? fill : colors.outline,
          backgroundColor: checked ? fill : undefined,
        }}
      >
        {checked && <Icon name="checkmark" size={16} color={inkOn(fill)} />}
      </View>
      {children}
    </Touchable>
  );
}
