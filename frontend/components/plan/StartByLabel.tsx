import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { useOutlook } from '@/hooks/plan/useOutlook';
import { selectAwaitsPast } from '@/store/account/slice';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { Text } from '../ui/Text';
import { isAlarm, outlookText } from './outlookText';

export function StartByLabel({ submission }: { submission: Submission }): ReactNode {
  const outlook = useOutlook(submission.id);
  const today = useAppSelector(selectToday);
  // Without the minutes already focused the words could be wrong, so they only hold their place.
  const isProvisional = useAppSelector(selectAwaitsPast);
  if (!outlook) return null;
  return (
    <Text
      className={isProvisional ? 'opacity-0' : ''}
      variant="caption"
      tone={isAlarm(outlook) ? 'warning' : 'quiet'}
    >
      {outlookText(outlook, today)}
    </Text>
  );
}
