import { SCHOOL_TIMEOUT_MS } from '@foredue/core/api/school';
import { sessionApi } from '../account/sessionApi';
import type { AppThunk } from '../state';

/** A request for which the backend has to wait on the school's own server. */
export function visitSchool<Answer = void>(
  url: string,
  data: object = {},
): AppThunk<Promise<Answer>> {
  return (dispatch) =>
    dispatch(sessionApi())({ method: 'POST', url, data, timeout: SCHOOL_TIMEOUT_MS });
}
