import { object, string } from 'yup';
import type { ImportCounts } from '../imports/counts';
import { canvasAddress, feedAddress } from '../imports/schoolAddress';

/** The Canvas link's `lastError` once Canvas has refused its token. */
export const TOKEN_INVALID = 'Token invalid';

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

/** What reading Canvas or a feed answers. */
export interface ImportResult extends ImportCounts {
  summary: string;
}
