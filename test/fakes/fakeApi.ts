import { AxiosError } from 'axios';
import { Refusal } from '@foredue/backend/services/refusal';
import { MAX_RECORDS_PER_PULL } from '@foredue/core/sync/protocol';
import { createFakeAccounts, FAKE_ORIGIN } from './fakeApiAccounts';
import { fakeRoutes } from './fakeApiRoutes';

function requestOf({ method, url, params, data, headers }) {
  const { pathname, searchParams } = new URL(url, FAKE_ORIGIN);
  return {
    route: `${method.toUpperCase()} ${pathname}`,
    query: { ...Object.fromEntries(searchParams), ...params },
    body: JSON.parse(data ?? '{}'),
    token: headers.get('authorization')?.replace('Bearer ', ''),
  };
}

function answer(routes, request) {
  try {
    if (!routes[request.route]) throw new Refusal(404, 'not_found', 'There is nothing here');
    const body = routes[request.route](request);
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}

/**
 * One device's line to the fake. Give axios its `adapter`, and set its switches at any time:
 * `fail` ('offline', or a status to answer with), `delayMs`, and `loseReply`, under which the
 * server does the work and the device never hears.
 */
function createConnection(routes, requests) {
  const connection = { fail: null, delayMs: 0, loseReply: false, adapter };

  async function adapter(config) {
    const { fail, delayMs, loseReply } = connection;
    const cutOff = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fail === 'offline') throw cutOff();

    const request = requestOf(config);
    requests.push(request);
    const { status, body } = fail
      ? { status: fail, body: { code: 'server_error', message: 'Something went wrong' } }
      : answer(routes, request);

    const waitMs = Math.min(delayMs, config.timeout || Infinity);
    if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));
    if (waitMs < delayMs) throw new AxiosError('Timed out', AxiosError.ECONNABORTED, config);
    if (loseReply) throw cutOff();

    const response = { status, data: JSON.stringify(body) ?? '', headers: {}, config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return connection;
}

/**
 * The backend in memory. It is itself a connection, and `connect()` gives another with switches
 * of its own. A test can add to `routes`, as in `routes['POST /feeds'] = () => counts`.
 */
export function createFakeApi({ now = () => Date.now(), pageSize = MAX_RECORDS_PER_PULL } = {}) {
  const accounts = createFakeAccounts(now, pageSize);
  const routes = fakeRoutes(accounts);
  const requests = [];

  return Object.assign(createConnection(routes, requests), {
    routes,
    requests,
    connect: () => createConnection(routes, requests),
    mails: accounts.mails,
    signIn: accounts.signIn,
    revoke: accounts.signOut,
    recordsOf: (userId, entity = 'submission') => accounts.byId(userId)?.records.all(entity) ?? [],
  });
}
