import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { useOutlook } from '@/hooks/plan/useOutlook';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { Text } from '../ui/Text';
import { isAlarm, outlookText } from './outlookText';

export function StartByLabel({ submission }: { submission: Submission }): ReactNode {
  const outlook = useOutlook(submission.id);
  const today = useAppSelector(selectToday);
  if (!outlook) return null;
  return (
    <Text variant="caption" tone={isAlarm(outlook) ? 'warning' : 'quiet'}>
      {outlookText(outlook, today)}
    </Text>
  );
}
