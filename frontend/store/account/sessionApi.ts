import type { AxiosRequestConfig } from 'axios';
import { ApiError, createApi, type Api } from '@/services/api/api';
import { ExplainedError } from '@/services/explainedError';
import { errorShown } from '../feedback/slice';
import type { AppThunk } from '../state';
import { endSession } from './session';
import { selectSignedIn } from './slice';

const SIGNED_OUT = 'You were signed out. Sign in again to carry on; your changes are kept.';
const DELETED = 'This account was deleted, so its work has been removed from this device.';

/** The backend as the signed-in student. A 401 returns them to Welcome. */
export function sessionApi(): AppThunk<Api> {
  return (dispatch, getState, { http }) => {
    const signedIn = selectSignedIn(getState());
    const api = createApi(http, signedIn?.token);
    const isCurrent = (): boolean => selectSignedIn(getState()) === signedIn;

    return async <Answer>(request: AxiosRequestConfig) => {
      try {
        const answer = await api<Answer>(request);
        // An answer that outlives its session must not be stored after the erasure.
        if (!isCurrent()) throw new ExplainedError(SIGNED_OUT);
        return answer;
      } catch (error) {
        if (error instanceof ApiError && error.status === 401 && signedIn && isCurrent()) {
          const isDeleted = error.code === 'account_deleted';
          await dispatch(endSession(isDeleted ? 'erase' : 'keep'));
          dispatch(errorShown(isDeleted ? DELETED : SIGNED_OUT));
        }
        throw error;
      }
    };
  };
}
