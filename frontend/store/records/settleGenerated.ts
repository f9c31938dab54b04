import { restoreUsedSessions } from '@foredue/core/planner/planEdits';
import { settleRepeats } from '@foredue/core/repeats/settleRepeats';
import type { Edit } from '@foredue/core/sync/edit';
import { deviceClock } from '@/services/device/clock';
import type { AppThunk, RootState } from '../state';
import { sync } from '../sync/thunks';
import { selectSteps, selectTimetable } from './selectors';
import { save } from './thunks';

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

function editsDue(state: RootState): Edit[] {
  return [...repeatEdits(state), ...restoreUsedSessions(state.records.focusSession)];
}

/** Brings the records that repeats and the planner made into line with all the others. */
export function settleGenerated(): AppThunk {
  return async (dispatch, getState) => {
    if (editsDue(getState()).length === 0) return;
    // A laptop that was shut for weeks should not go on with a repeat that has since been changed.
    if (!getState().sync.isOffline) await dispatch(sync());
    await dispatch(save(editsDue(getState())));
  };
}
