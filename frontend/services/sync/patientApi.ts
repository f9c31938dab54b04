import { SECOND } from '@foredue/core/time/units';
import { USUAL_TIMEOUT_MS, type Api } from '../api/api';

const SLOW_AFTER_MS = 5 * SECOND;

/** Waits for as long as bytes keep moving, since years of records take minutes on a poor line. */
export function patientApi(api: Api, onSlow: () => void): Api {
  return async (request) => {
    const slowness = setTimeout(onSlow, SLOW_AFTER_MS);
    const givingUp = new AbortController();
    let silence: ReturnType<typeof setTimeout> | undefined;
    const waitOn = (): void => {
      clearTimeout(silence);
      silence = setTimeout(() => givingUp.abort(), USUAL_TIMEOUT_MS);
    };
    waitOn();
    try {
      return await api({
        ...request,
        timeout: 0,
        signal: givingUp.signal,
        onUploadProgress: waitOn,
        onDownloadProgress: waitOn,
      });
    } finally {
      clearTimeout(slowness);
      clearTimeout(silence);
    }
  };
}
