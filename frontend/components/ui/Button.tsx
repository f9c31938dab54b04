import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'bg-action', tone: 'white' },
  secondary: { fill: 'bg-raised', tone: 'ink' },
  plain: { fill: '', tone: 'accent' },
  danger: { fill: '', tone: 'danger' },
  destructive: { fill: 'bg-red', tone: 'white' },
} satisfies Record<string, { fill: string; tone: Tone }>;

export type ButtonKind = keyof typeof KINDS;

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one primary button, for its main action. */
  kind?: ButtonKind;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  name?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  name = label,
  className = '',
}: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, tone } = KINDS[kind];
  const size = compact ? 'min-h-11 rounded-full px-4 py-2' : 'min-h-14 rounded-2xl px-5 py-3';
  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 ${size} ${fill} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
