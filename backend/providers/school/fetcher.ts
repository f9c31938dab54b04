import axios, { isAxiosError } from 'axios';
import { globalHttpsAgent } from 'request-filtering-agent';
import { MAX_CALENDAR_BYTES } from '@foredue/core/calendar/limits';
import { isLoopback } from '@foredue/core/imports/schoolAddress';
import { SECOND } from '@foredue/core/time/units';
import { SchoolError } from './schoolError';

const MAX_REDIRECTS = 5;

interface SchoolRequest {
  accept: string;
  /** Sent only to the origin that was asked for. A redirect to another is an error. */
  token?: string;
}

export interface SchoolResponse {
  status: number;
  headers: Record<string, unknown>;
  body: string;
}

export type SchoolFetcher = (address: string, request: SchoolRequest) => Promise<SchoolResponse>;

function notAllowed(): SchoolError {
  return new SchoolError('address_not_allowed', 'Only public https:// addresses can be read.');
}

function parseUrl(address: string, base?: URL): URL {
  if (!URL.canParse(address, base?.href)) throw notAllowed();
  return new URL(address, base);
}

function explain(error: unknown, { host }: URL): unknown {
  if (!isAxiosError(error)) return error;
  if (/DNS lookup .* is not allowed/.test(error.message)) return notAllowed();
  if (error.message.includes('maxContentLength')) {
    return new SchoolError('too_much_data', `${host} sent more than Foredue can read.`);
  }
  const problems: Record<string, string> = {
    ERR_CANCELED: 'took too long to answer. Try again later.',
    ENOTFOUND: 'wasn’t found. Check the address.',
  };
  const problem = problems[error.code ?? ''] ?? 'couldn’t be reached securely. Try again later.';
  return new SchoolError('school_unreachable', `${host} ${problem}`);
}

/** Fetches addresses that students type, which must never reach into the server's own network. */
export function createSchoolFetcher(
  trustedHosts: readonly string[],
  timeoutMs = 20 * SECOND,
): SchoolFetcher {
  async function get(
    url: URL,
    { accept, token }: SchoolRequest,
    signal: AbortSignal,
  ): Promise<SchoolResponse> {
    const isSecure = url.protocol === 'https:';
    const isTrusted = trustedHosts.includes(`${url.hostname}:${url.port || (isSecure ? 443 : 80)}`);
    const mayBePlain = url.protocol === 'http:' && isTrusted && isLoopback(url.hostname);
    if (!isSecure && !mayBePlain) throw notAllowed();

    try {
      const { status, headers, data } = await axios.get<string>(url.href, {
        headers: {
          Accept: accept,
          'User-Agent': 'Foredue',
          ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        },
        // The agent checks the address that it connects to. A proxy would hide that address.
        httpsAgent: isTrusted ? undefined : globalHttpsAgent,
        proxy: false,
        maxRedirects: 0,
        maxContentLength: MAX_CALENDAR_BYTES,
        responseType: 'text',
        validateStatus: null,
        signal,
      });
      return { status, headers, body: data };
    } catch (error) {
      throw explain(error, url);
    }
  }

  return async (address, request) => {
    const signal = AbortSignal.timeout(timeoutMs);
    const asked = parseUrl(address);
    let url = asked;

    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
      const response = await get(url, request, signal);
      const { status, headers } = response;
      if (status >= 500) {
        throw new SchoolError('school_unreachable', `${url.host} is down. Try again later.`);
      }
      if (status < 300 || status >= 400 || typeof headers.location !== 'string') return response;

      url = parseUrl(headers.location, url);
      if (request.token !== undefined && url.origin !== asked.origin) {
        const advice = 'If that is your Canvas, use that address instead.';
        throw new SchoolError('not_canvas', `${asked.host} forwards to ${url.host}. ${advice}`);
      }
    }
    throw new SchoolError('school_unreachable', `${asked.host} keeps forwarding the request.`);
  };
}
