import type { Submission } from '@foredue/core/records/submission';
import { settleRepeats } from '@foredue/core/repeats/settleRepeats';
import { markDone } from '@foredue/core/submissions/edits';
import type { Edit } from '@foredue/core/sync/edit';
import { deviceClock } from '@/services/device/clock';
import { feelSuccess } from '@/services/device/haptics';
import { selectSteps, selectTimetable } from '../records/selectors';
import { save } from '../records/thunks';
import type { AppThunk, RootState } from '../state';
import { sync } from '../sync/thunks';

export function toggleDone({ id, title, status }: Submission): AppThunk<Promise<boolean>> {
  const isNowDone = status === 'open';
  if (isNowDone) feelSuccess();
  return save(
    [markDone(id, isNowDone, Date.now())],
    `${isNowDone ? 'Done' : 'Reopened'}: ${title}`,
  );
}

function repeatEdits(state: RootState): Edit[] {
  const { repeat, submission } = state.records;
  if (repeat.size === 0) return [];
  return settleRepeats(
    {
      repeats: [...repeat.values()],
      submissions: [...submission.values()],
      steps: selectSteps(state),
      timetable: selectTimetable(state),
    },
    deviceClock(),
  );
}

export function keepRepeatsGoing(): AppThunk {
  return async (dispatch, getState) => {
    if (repeatEdits(getState()).length === 0) return;
    // A laptop that was shut for weeks should not go on with a repeat that has since been changed.
    if (!getState().sync.isOffline) await dispatch(sync());
    await dispatch(save(repeatEdits(getState())));
  };
}
