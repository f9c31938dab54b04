import type { ReactNode } from 'react';
import type { Submission } from '@foredue/core/records/submission';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectEffortGauge, selectOutlook } from '@/store/plan/selectors';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { effortText, isAlarm, outlookText } from './outlookText';
import { Remedies } from './Remedies';

export function StartByCard({ submission }: { submission: Submission }): ReactNode {
  const outlook = useAppSelector(selectOutlook).get(submission.id);
  const effortOf = useAppSelector(selectEffortGauge);
  const today = useAppSelector(selectToday);
  if (submission.status === 'done') return null;
  return (
    <>
      <RowGroup>
        <Row
          icon={isAlarm(outlook) ? 'warning-outline' : 'hourglass-outline'}
          tone={isAlarm(outlook) ? 'warning' : undefined}
          label={outlook ? outlookText(outlook, today) : 'Time needed'}
          detail={effortText(effortOf(submission))}
        />
      </RowGroup>
      {outlook?.kind === 'short' && <Remedies submissionId={submission.id} />}
    </>
  );
}
