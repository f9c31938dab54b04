import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Countdown } from './Countdown';

interface Props {
  title: string;
  detail: string;
  status: string;
  msLeftAt: (now: number) => number;
  ink: string;
  /** The round controls. */
  children: ReactNode;
}

export function TimerFace({ title, detail, status, msLeftAt, ink, children }: Props): ReactNode {
  const inked = { color: ink };
  return (
    <View className="grow justify-between gap-8 pt-6">
      <View className="gap-1">
        <Text level={1} variant="figure" className="text-center" style={inked}>
          {title}
        </Text>
        <Text className="text-center" style={inked}>
          {detail}
        </Text>
      </View>
      <View>
        <Countdown msLeftAt={msLeftAt} ink={ink} />
        <Text variant="strong" aria-live="polite" className="text-center" style={inked}>
          {status}
        </Text>
      </View>
      <View className="flex-row justify-center gap-8">{children}</View>
    </View>
  );
}
