import { object, string } from 'yup';
import { canvasAddress, feedAddress } from '../imports/schoolAddress';
import { MINUTE } from '../time/units';

/** The Canvas link's `lastError` once Canvas has refused its token. */
export const TOKEN_INVALID = 'Token invalid';

/** How long the app waits for a school, which is longer than the backend does. */
export const SCHOOL_TIMEOUT_MS = 2 * MINUTE;

export const canvasCredentials = object({
  baseUrl: canvasAddress,
  token: string()
    .trim()
    .required('Paste your access token')
    .max(500, 'That is too long for an access token')
    .matches(/^[!-~]*$/, 'An access token has no spaces or accents. Copy it from Canvas again.'),
});

export const feedRequest = object({ url: feedAddress });

export interface CanvasCredentials {
  baseUrl: string;
  token: string;
}

/** What `POST /canvas/test` answers: whose token it is. */
export interface CanvasIdentity {
  name: string;
}
