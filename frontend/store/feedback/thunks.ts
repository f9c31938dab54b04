import { ExplainedError } from '@/services/explainedError';
import type { AppThunk } from '../state';
import { errorShown } from './slice';

/** Sends a crash report, unless the failure is of a kind that is expected. */
export function reportFailure(error: unknown): AppThunk<void> {
  return (_dispatch, _getState, { crashReports }) => {
    if (!(error instanceof ExplainedError)) crashReports?.report(error);
  };
}

/** Shows an error toast, in the failure's own words if it has any for the student. */
export function showFailure(
  error: unknown,
  fallback = 'Something went wrong. Please try again.',
): AppThunk<void> {
  return (dispatch) => {
    dispatch(reportFailure(error));
    dispatch(errorShown(error instanceof ExplainedError ? error.message : fallback));
  };
}
