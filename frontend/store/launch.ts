import { restoreSession } from './account/session';
import { restoreSettings } from './settings/thunks';
import type { AppThunk } from './state';

/** Loads what the device has stored. The app runs it first, and so does a background task. */
export function launch(): AppThunk {
  return async (dispatch, getState) => {
    if (getState().account.session) return;
    await dispatch(restoreSettings());
    await dispatch(restoreSession());
  };
}
