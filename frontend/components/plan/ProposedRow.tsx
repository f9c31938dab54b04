import type { ReactNode } from 'react';
import type { ProposedSession } from '@foredue/core/planner/planChanges';
import { dueDateOf } from '@foredue/core/submissions/deadline';
import type { PlanPreview } from '@/hooks/plan/usePlanPreview';
import { useRecord } from '@/hooks/records/useRecord';
import { deviceZone } from '@/services/device/clock';
import { selectToday } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { IconButton } from '../ui/IconButton';
import { dayName } from './dayName';
import { SessionRow } from './SessionRow';

interface Props {
  session: ProposedSession;
  preview: PlanPreview;
}

export function ProposedRow({ session, preview }: Props): ReactNode {
  const dueAt = useRecord('submission', session.submissionId)?.dueAt;
  const today = useAppSelector(selectToday);
  return (
    <SessionRow
      session={session}
      under="day"
      note={dueAt && `Due ${dayName(dueDateOf(dueAt, deviceZone), today)}`}
      onMove={() => preview.beginMove(session)}
      action={(name) => (
        <IconButton
          kind="plain"
          icon="close"
          name={`Drop ${name}`}
          onPress={() => preview.drop(session)}
        />
      )}
    />
  );
}
