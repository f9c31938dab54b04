import { createApi } from '@/services/api/api';
import { countUnsent } from '@/services/database/changeQueue';
import type { AppThunk } from '../state';
import { sync } from '../sync/thunks';
import { endSession } from './session';
import { sessionApi } from './sessionApi';
import { selectSignedIn } from './slice';

/** Sends what it can first, and asks `mayLose` before giving up any edit. False if that said no. */
export function signOut(mayLose: (unsent: number) => Promise<boolean>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database, http }) => {
    if (!getState().sync.isOffline) await dispatch(sync());
    const signedIn = selectSignedIn(getState());
    if (!signedIn) return true;

    const unsent = await database.read((sql) => countUnsent(sql, signedIn.user.id));
    if (unsent > 0 && !(await mayLose(unsent))) return false;

    // Signing out must work offline too. The token is then forgotten here, and expires unused.
    createApi(
      http,
      signedIn.token,
    )({ method: 'POST', url: '/auth/sign-out' }).catch(() => undefined);
    await dispatch(endSession('erase'));
    return true;
  };
}

/** The device's copy goes only once the server's has, so a failure leaves everything in place. */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState) => {
    if (selectSignedIn(getState()))
      await dispatch(sessionApi())({ method: 'DELETE', url: '/account' });
    await dispatch(endSession('erase'));
  };
}
