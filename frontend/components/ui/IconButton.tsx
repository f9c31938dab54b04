import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const FILLS = { card: 'bg-card', primary: 'bg-action', secondary: 'bg-raised', plain: '' };

interface Props {
  icon: IconName;
  name: string;
  onPress: () => void;
  kind?: keyof typeof FILLS;
  disabled?: boolean;
}

export function IconButton({ icon, name, onPress, kind = 'card', disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={name}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${FILLS[kind]}`}
    >
      <Icon
        name={icon}
        size={kind === 'primary' ? 26 : 22}
        tone={kind === 'primary' ? 'white' : 'ink'}
      />
    </Touchable>
  );
}
