import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A control or a value at the row's end. */
  children?: ReactNode;
}

export function Row({ label, detail, icon, tone, children }: RowProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      <View className="flex-1 py-1">
        <Text tone={tone}>{label}</Text>
        {!!detail && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Icon, label, chevron. */
export function LinkRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} className="web:-outline-offset-4">
      <Row {...row}>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Row>
    </Touchable>
  );
}

/** Icon, label, and a value that drops below them where it does not fit. */
export function ValueRow({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactNode {
  return (
    <View accessible className="min-h-12 flex-row items-center gap-3 px-4 py-2">
      <Icon name={icon} size={20} tone="accent" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="small" tone="quiet">
          {label}
        </Text>
        <Text variant="label" className="shrink">
          {value}
        </Text>
      </View>
    </View>
  );
}
