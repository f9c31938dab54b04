import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Each platform's screen readers know a chosen button by a different state.
const CHOSEN_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A subject's colour, shown as a dot. */
  color?: string;
  trailingIcon?: IconName;
  name?: string;
}

export function Chip({ label, onPress, selected, color, trailingIcon, name }: Props): ReactNode {
  const tone = selected ? 'white' : 'ink';
  return (
    <Touchable
      {...{ [CHOSEN_STATE]: selected }}
      aria-label={name}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-4 py-2 ${selected ? 'border-action bg-action' : 'border-line bg-card'}`}
    >
      {color !== undefined && <Dot color={color} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}
