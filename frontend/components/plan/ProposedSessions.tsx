import type { ReactNode } from 'react';
import { describeChanges } from '@foredue/core/planner/planChanges';
import type { PlanPreview } from '@/hooks/plan/usePlanPreview';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { LeftOut } from './LeftOut';
import { MoveSheet } from './MoveSheet';
import { ProposedRow } from './ProposedRow';
import { SessionsByDay } from './SessionsByDay';

function whyEmpty({ plan, isEdited }: PlanPreview): string {
  if (isEdited) return 'You dropped every session.';
  if (plan.shortfalls.length > 0) return 'There is no more free time in your study hours.';
  return 'None of your work needs another session in the next seven days.';
}

export function ProposedSessions({ preview }: { preview: PlanPreview }): ReactNode {
  const { plan, isEdited, move } = preview;
  const changes = describeChanges(plan);
  return (
    <>
      {changes !== '' && <Text tone="quiet">This plan {changes}. Tap a session to move it.</Text>}
      <LeftOut plan={plan} />
      <SessionsByDay
        sessions={plan.added}
        renderRow={(session, at) => <ProposedRow key={at} session={session} preview={preview} />}
      />
      {changes === '' && (
        <EmptyState icon="calendar-outline" title="Nothing to add" detail={whyEmpty(preview)} />
      )}
      {isEdited && <Button kind="plain" label="Undo my changes" onPress={preview.startAgain} />}
      {move && <MoveSheet {...move} />}
    </>
  );
}
