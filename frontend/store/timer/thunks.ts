import { randomUUID } from 'expo-crypto';
import { runTimer, settleTimers } from '@foredue/core/focus/timer';
import { withDefaults } from '@foredue/core/records/defaults';
import type { FocusSession } from '@foredue/core/records/focusSession';
import type { Edit } from '@foredue/core/sync/edit';
import { toInstant } from '@foredue/core/time/instant';
import { selectSessions } from '../records/selectors';
import { save } from '../records/thunks';
import { changeSettings } from '../settings/thunks';
import type { AppThunk } from '../state';

export type FreeSession = Pick<FocusSession, 'submissionId' | 'plannedMinutes' | 'place'>;

export function runSession(session: FocusSession, first: Edit[] = []): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const state = getState();
    if (state.settings.studyBreak) void dispatch(changeSettings({ studyBreak: null }));
    return dispatch(
      save([
        ...first,
        ...runTimer(session, selectSessions(state), state.settings.deviceId, Date.now()),
      ]),
    );
  };
}

/** Starts a session that was never planned, and gives its id. */
export function runFreeSession({
  submissionId,
  plannedMinutes,
  place,
}: FreeSession): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    const id = randomUUID();
    const fields = {
      submissionId,
      plannedMinutes,
      place,
      startAt: toInstant(Date.now()),
      state: 'planned',
    } as const;
    const session = withDefaults('focusSession', id, fields);
    return (await dispatch(runSession(session, [{ entity: 'focusSession', id, fields }])))
      ? id
      : undefined;
  };
}

export function settleSessions(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const state = getState();
    return dispatch(save(settleTimers(selectSessions(state), state.settings.deviceId, Date.now())));
  };
}
