import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { SECOND } from '@foredue/core/time/units';
import { ExplainedError } from '../explainedError';

export const USUAL_TIMEOUT_MS = 20 * SECOND;

export type Api = <Answer = void>(request: AxiosRequestConfig) => Promise<Answer>;

export class ApiError extends ExplainedError {
  constructor(
    /** Undefined when no answer came. */
    readonly status: number | undefined,
    readonly code = 'unreachable',
    message = 'Can’t reach Foredue. Check your connection and try again.',
  ) {
    super(message);
  }
}

export function createApi(http: AxiosInstance, token?: string): Api {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return async <Answer>(request: AxiosRequestConfig) => {
    try {
      return (await http.request<Answer>({ timeout: USUAL_TIMEOUT_MS, headers, ...request })).data;
    } catch (error) {
      if (!isAxiosError<{ code?: string; message?: string } | null>(error)) throw error;
      const { status, data } = error.response ?? {};
      throw new ApiError(status, data?.code, data?.message);
    }
  };
}
