import { isAxiosError } from 'axios';

export type FailureCode =
  /** The grant was revoked or has expired, or no longer covers tasks. */
  | 'consent'
  | 'quota'
  /** Tasks is switched off for this Google account, or for our project. */
  | 'forbidden'
  | 'notFound'
  /** This one request will never be taken, as when a list is full. */
  | 'refused'
  /** No usable answer came, so Google may or may not have acted. */
  | 'unavailable';

export class GoogleTasksFailure extends Error {
  constructor(
    readonly code: FailureCode,
    cause?: unknown,
  ) {
    super(`Google Tasks: ${code}`, { cause });
  }
}

/** For `.catch`: gives null for these failures, and passes any other error on. */
export function nullIf(...codes: FailureCode[]): (error: unknown) => null {
  return (error) => {
    if (error instanceof GoogleTasksFailure && codes.includes(error.code)) return null;
    throw error;
  };
}

interface ErrorBody {
  error?: { errors?: { reason?: string }[] };
}

export function failureCodeOf(error: unknown): FailureCode {
  const { status, data } = (isAxiosError<ErrorBody | null>(error) && error.response) || {};
  const reason = data?.error?.errors?.[0]?.reason ?? '';
  if (status === 429 || (status === 403 && /(limit|quota)Exceeded/i.test(reason))) return 'quota';
  if (status === 403) return reason === 'insufficientPermissions' ? 'consent' : 'forbidden';
  if (status === 404) return 'notFound';
  // A 401 is left to the retry, whose new access token settles whether the grant still stands.
  return status === 400 ? 'refused' : 'unavailable';
}
