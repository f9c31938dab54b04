import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCountdown } from '@foredue/core/text/duration';
import { useSecondsLeft } from '@/hooks/timer/useSecondsLeft';
import { Text } from '../ui/Text';

const LARGEST_DIGITS = 96;

export function Countdown({
  msLeftAt,
  ink,
}: {
  msLeftAt: (now: number) => number;
  ink: string;
}): ReactNode {
  const time = formatCountdown(useSecondsLeft(msLeftAt));
  const fontSize = Math.min(LARGEST_DIGITS, (useWindowDimensions().width * 1.35) / time.length);

  return (
    <View role="timer" accessible aria-label={`${time} left`} className="flex-row justify-center">
      {/* Poppins's digits differ in width, so each gets a box to stop them jittering. */}
      {[...time].map((character, place) => (
        <Text
          key={place}
          variant="figure"
          allowFontScaling={false}
          className="text-center"
          style={{
            color: ink,
            fontSize,
            lineHeight: fontSize * 1.3,
            width: fontSize * (character === ':' ? 0.3 : 0.68),
          }}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}
