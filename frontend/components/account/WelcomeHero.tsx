import type { ReactNode } from 'react';
import { View } from 'react-native';
import { inkOn, NAMED_SUBJECT_COLORS } from '@/theme/subjectColors';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

const { Coral, Teal, Yellow } = NAMED_SUBJECT_COLORS;

const PROMISES = [
  { icon: 'hourglass', color: Coral, words: 'See how many days are left' },
  { icon: 'calendar', color: Yellow, words: 'Know when to start' },
  { icon: 'timer', color: Teal, words: 'Focus, and tick it off' },
] as const;

export function WelcomeHero(): ReactNode {
  return (
    <View className="grow items-center justify-center gap-8 py-8">
      <View className="items-center gap-1">
        <Logo size={88} />
        <Text level={1} variant="title" className="mt-4">
          Foredue
        </Text>
        <Text tone="quiet" className="text-center">
          Homework, done before it’s due.
        </Text>
      </View>
      <View className="max-w-full gap-3">
        {PROMISES.map(({ icon, color, words }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <View
              className="h-9 w-9 items-center justify-center rounded-xl"
              style={{ backgroundColor: color }}
            >
              <Icon name={icon} size={18} color={inkOn(color)} />
            </View>
            <Text variant="label" className="shrink">
              {words}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
