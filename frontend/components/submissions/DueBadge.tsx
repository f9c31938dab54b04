import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Submission } from '@foredue/core/records/submission';
import { dueBadge } from '@foredue/core/submissions/deadline';
import { selectDayClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { Text } from '../ui/Text';

const LOOKS = {
  urgent: { fill: 'bg-red', tone: 'white' },
  soon: { fill: 'bg-amber', tone: 'navy' },
  calm: { fill: 'bg-raised', tone: 'ink' },
} as const;

const DONE = { label: 'Done', urgency: 'calm' } as const;

export function DueBadge({ submission }: { submission: Submission }): ReactNode {
  const clock = useAppSelector(selectDayClock);
  const { label, urgency } =
    submission.status === 'done' ? DONE : dueBadge(submission.dueAt, clock);
  const { fill, tone } = LOOKS[urgency];
  return (
    <View className={`rounded-full px-2.5 py-1 ${fill}`}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
