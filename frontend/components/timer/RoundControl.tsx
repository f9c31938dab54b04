import type { ReactNode } from 'react';
import { View } from 'react-native';
import { translucent } from '@/theme/subjectColors';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  ink: string;
  onPress: () => void;
  /** Small, with the label for screen readers only. */
  quiet?: boolean;
}

export function RoundControl({ icon, label, ink, onPress, quiet }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} className="items-center gap-2">
      <View
        className={`items-center justify-center rounded-full ${quiet ? 'h-11 w-11' : 'h-20 w-20'}`}
        style={{ backgroundColor: translucent(ink, 0.16) }}
      >
        <Icon name={icon} size={quiet ? 24 : 32} color={ink} />
      </View>
      {!quiet && (
        <Text variant="label" style={{ color: ink }}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
