import type { ReactNode } from 'react';
import type { Mend } from '@foredue/core/planner/mend';
import { describeChanges } from '@foredue/core/planner/planChanges';
import { useTask } from '@/hooks/feedback/useTask';
import { useWhileInView } from '@/hooks/records/useWhileInView';
import { useAppDispatch } from '@/store/hooks';
import { selectMend } from '@/store/plan/selectors';
import { acceptPlan } from '@/store/plan/thunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const CAUSES: Record<Mend['cause'], string> = {
  missedSession: 'A session was missed.',
  stoppedEarly: 'A session ended early.',
  changedWork: 'Your work has changed.',
  staleSession: 'Your plan is out of date.',
};

export function MendOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const mend = useWhileInView(selectMend);
  const mending = useTask((changes: Mend) => dispatch(acceptPlan(changes, 'Plan mended')));
  if (!mend) return null;
  return (
    <Banner
      icon="bandage-outline"
      tone="accent"
      message={`${CAUSES[mend.cause]} Mending ${describeChanges(mend)}.`}
    >
      <Button
        compact
        kind="plain"
        label="Mend plan"
        busy={mending.isBusy}
        onPress={() => mending.run(mend)}
      />
    </Banner>
  );
}
