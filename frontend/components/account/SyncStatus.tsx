import type { ReactNode } from 'react';
import { plural } from '@foredue/core/text/plural';
import { useTask } from '@/hooks/feedback/useTask';
import { formatWhen } from '@/services/device/dateFormats';
import { selectToday } from '@/store/clock/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sync } from '@/store/sync/thunks';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Row } from '../ui/Row';

export function SyncRow(): ReactNode {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const syncedAt = useAppSelector((state) => state.sync.syncedAt);
  const syncNow = useTask(() => dispatch(sync({ retryRejected: true })));
  return (
    <Row
      icon="sync-outline"
      label="Last sync"
      detail={syncedAt ? formatWhen(syncedAt, today) : 'Not yet'}
    >
      <Button compact kind="secondary" label="Sync" busy={syncNow.isBusy} onPress={syncNow.run} />
    </Row>
  );
}

export function SyncProblems(): ReactNode {
  const problems = Object.values(useAppSelector((state) => state.sync.problems));
  return (
    <Hint tone="warning">
      {problems.length > 0 &&
        `${plural(problems.length, 'item is', 'items are')} not synced, but safe on this device. ${problems[0]}`}
    </Hint>
  );
}
