import { stopTimer } from '@foredue/core/focus/timer';
import type { Submission } from '@foredue/core/records/submission';
import { markDone } from '@foredue/core/submissions/edits';
import { feelSuccess } from '@/services/device/haptics';
import { save } from '../records/thunks';
import type { AppThunk } from '../state';
import { selectCurrentSession } from '../timer/selectors';

/** Finishing work also stops its timer, which would otherwise go on crediting it. */
export function toggleDone({ id, title, status }: Submission): AppThunk<Promise<boolean>> {
  const isNowDone = status === 'open';
  if (isNowDone) feelSuccess();
  return (dispatch, getState) => {
    const now = Date.now();
    const session = selectCurrentSession(getState());
    const stop = isNowDone && session?.submissionId === id ? stopTimer(session, now) : [];
    return dispatch(
      save([markDone(id, isNowDone, now), ...stop], `${isNowDone ? 'Done' : 'Reopened'}: ${title}`),
    );
  };
}
