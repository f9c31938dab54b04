import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { isStrayTap } from './strayTap';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** Anything that can be tapped. It has a role, and shows that it was pressed. */
export function Touchable({
  role = 'button',
  className = '',
  onPress,
  disabled,
  ...props
}: Props): ReactNode {
  // In a browser, Space presses buttons alone unless it is handled.
  const keyboard = role !== 'button' && {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboard}
      role={role}
      disabled={disabled}
      onPress={(event) => isStrayTap(event) || onPress()}
      className={`active:opacity-70 ${disabled ? 'opacity-50' : ''} ${className}`}
    />
  );
}
