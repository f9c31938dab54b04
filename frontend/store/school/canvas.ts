import { Mutex } from 'async-mutex';
import type { CanvasCredentials } from '@foredue/core/api/school';
import { isSyncDue } from '@foredue/core/canvas/link';
import { ApiError } from '@/services/api/api';
import { sessionApi } from '../account/sessionApi';
import { selectSignedIn } from '../account/slice';
import type { AppThunk } from '../state';
import { sync } from '../sync/thunks';
import { selectCanvasLink } from './selectors';
import { visitSchool } from './visitSchool';

// A scheduled sync that finished after Disconnect would link Canvas again.
const turns = new Mutex();

/** The address is kept with the token, so that the token can only go where it came from. */
export function loadCanvasCredentials(): AppThunk<Promise<CanvasCredentials | null>> {
  return async (_, getState, { secrets }) => {
    const signedIn = selectSignedIn(getState());
    const stored = signedIn && (await secrets.get(signedIn.user.id));
    return JSON.parse(stored ?? 'null') as CanvasCredentials | null;
  };
}

function keepCredentials(credentials: CanvasCredentials | null): AppThunk {
  return async (_, getState, { secrets }) => {
    const userId = selectSignedIn(getState())?.user.id;
    if (userId === undefined) return;
    await (credentials ? secrets.set(userId, JSON.stringify(credentials)) : secrets.remove(userId));
  };
}

/** A token is kept once it has worked, and forgotten once Canvas has refused it. */
export function syncCanvas(credentials: CanvasCredentials): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(visitSchool('/canvas/sync', credentials));
      await dispatch(keepCredentials(credentials));
    } catch (error) {
      const isRefused = error instanceof ApiError && error.code === 'canvas_token_invalid';
      if (isRefused) await dispatch(keepCredentials(null));
      throw error;
    }
  };
}

export function disconnectCanvas(): AppThunk {
  return (dispatch) =>
    turns.runExclusive(async () => {
      await dispatch(sessionApi())({ method: 'DELETE', url: '/canvas' });
      await dispatch(keepCredentials(null));
    });
}

/** The backend never holds the token, so the device that does keeps the schedule. */
export function syncCanvasOnSchedule(isDue = isSyncDue): AppThunk {
  return (dispatch, getState) =>
    turns.runExclusive(async () => {
      const signedIn = selectSignedIn(getState());
      const credentials = await dispatch(loadCanvasCredentials());
      if (!credentials || !(await dispatch(sync()))) return;
      // Someone else may have signed in during the wait.
      if (selectSignedIn(getState()) !== signedIn) return;

      const link = selectCanvasLink(getState());
      // Another device has disconnected Canvas, or linked another school's.
      if (link?.baseUrl !== credentials.baseUrl) return dispatch(keepCredentials(null));
      if (!isDue(link, Date.now())) return;
      try {
        await dispatch(syncCanvas(credentials));
      } finally {
        await dispatch(sync());
      }
    });
}
