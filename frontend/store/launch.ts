import { Mutex } from 'async-mutex';
import { restoreSession } from './account/session';
import { restoreSettings } from './settings/thunks';
import type { AppThunk } from './state';

// On iOS a background task starts the screens as well.
const turns = new Mutex();

/** Loads what the device has stored. The app runs it first, and so does a background task. */
export function launch(): AppThunk {
  return (dispatch, getState) =>
    turns.runExclusive(async () => {
      const { session, awaitsPast } = getState().account;
      if (session && !awaitsPast) return;
      await dispatch(restoreSettings());
      await dispatch(restoreSession());
    });
}
