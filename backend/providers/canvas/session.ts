import { setTimeout as sleep } from 'node:timers/promises';
import LinkHeader from 'http-link-header';
import type { ValidateOptions } from 'yup';
import { TOKEN_INVALID, type CanvasCredentials } from '@foredue/core/api/school';
import { SECOND } from '@foredue/core/time/units';
import type { SchoolFetcher, SchoolResponse } from '../school/fetcher';
import { SchoolError } from '../school/schoolError';

// Ids from another shard overflow a JavaScript number.
const ACCEPT = 'application/json+canvas-string-ids';

export const CANVAS_LIMITS = {
  requests: 1000,
  items: 20_000,
  totalMs: 80 * SECOND,
  /** Canvas sends no Retry-After. It regains the room for one request in five seconds. */
  throttleWaitsMs: [1, 2, 4, 8, 16].map((seconds) => seconds * SECOND),
};

type CanvasLimits = typeof CANVAS_LIMITS;

/** Canvas won't show this one resource. It only counts against the link if nothing catches it. */
export class Withheld extends SchoolError {}

interface Resource<Item> {
  validateSync: (content: unknown, options: ValidateOptions) => Item;
}

export interface CanvasSession {
  one<Item>(path: string, schema: Resource<Item>): Promise<Item>;
  all<Item>(path: string, schema: Resource<Item>): Promise<Item[]>;
}

const NOT_CANVAS = 'That address doesn’t answer like Canvas. Check it against your browser’s.';

function tooMuch(): SchoolError {
  return new SchoolError('too_much_data', 'Canvas sent more than Foredue can read.');
}

function isThrottled({ status, body }: SchoolResponse): boolean {
  return status === 429 || (status === 403 && body.includes('Rate Limit Exceeded'));
}

function understood<Value>(read: () => Value): Value {
  try {
    return read();
  } catch {
    throw new SchoolError('not_canvas', NOT_CANVAS);
  }
}

function contentOf({ status, headers, body }: SchoolResponse): unknown {
  if (status === 401 && headers['www-authenticate']) {
    throw new SchoolError('canvas_token_invalid', TOKEN_INVALID);
  }
  if (status === 401) throw new Withheld('canvas_token_invalid', TOKEN_INVALID);
  if (status === 403) throw new Withheld('not_canvas', 'That address refused to let Foredue in.');
  if (status !== 200) throw new Withheld('not_canvas', NOT_CANVAS);
  return understood<unknown>(() => JSON.parse(body));
}

function checked<Value>(content: unknown, schema: Resource<Value>): Value {
  return understood(() => schema.validateSync(content, { stripUnknown: true }));
}

function nextPageOf({ headers: { link } }: SchoolResponse, baseUrl: string): string | undefined {
  if (typeof link !== 'string') return undefined;
  const [next] = understood(() =>
    LinkHeader.parse(link)
      .rel('next')
      .map(({ uri }) => new URL(uri, baseUrl)),
  );
  if (next && next.origin !== new URL(baseUrl).origin) {
    throw new SchoolError('not_canvas', `Canvas continues its list at ${next.host}, another site.`);
  }
  return next?.href;
}

/** One visit to Canvas. Its requests go one at a time, as its throttle asks, and share limits. */
export function openSession(
  fetchSchool: SchoolFetcher,
  { baseUrl, token }: CanvasCredentials,
  limits: CanvasLimits,
): CanvasSession {
  const deadline = AbortSignal.timeout(limits.totalMs);
  const used = { requests: 0, items: 0 };

  async function get(url: string, waits = limits.throttleWaitsMs): Promise<SchoolResponse> {
    if (++used.requests > limits.requests) throw tooMuch();
    if (deadline.aborted) {
      throw new SchoolError('school_unreachable', 'Canvas is too slow just now. Try again later.');
    }
    const response = await fetchSchool(url, { accept: ACCEPT, token });
    if (!isThrottled(response)) return response;

    const [wait, ...longerWaits] = waits;
    if (wait === undefined) {
      throw new SchoolError('school_unreachable', 'Canvas is busy. Try again later.');
    }
    await sleep(wait);
    return get(url, longerWaits);
  }

  return {
    async one(path, schema) {
      return checked(contentOf(await get(`${baseUrl}/api/v1/${path}`)), schema);
    },

    async all<Item>(path: string, schema: Resource<Item>) {
      const pages = new Map<string, Item[]>();
      let url: string | undefined = `${baseUrl}/api/v1/${path}&per_page=100`;
      while (url !== undefined && !pages.has(url)) {
        const response = await get(url);
        const page = contentOf(response);
        if (!Array.isArray(page)) throw new SchoolError('not_canvas', NOT_CANVAS);
        used.items += page.length;
        if (used.items > limits.items) throw tooMuch();
        pages.set(
          url,
          page.map((item) => checked(item, schema)),
        );
        url = nextPageOf(response, baseUrl);
      }
      return [...pages.values()].flat();
    },
  };
}
