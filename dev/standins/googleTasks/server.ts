import { once } from 'node:events';
import { fastify, type FastifyRequest } from 'fastify';
import { GOOGLE_TASKS_SCOPE } from '@foredue/core/api/googleTasks';
import type { Grants } from '../oauth/grants';
import { Account } from './account';
import { Refusal, type Reason } from './refusal';
import { tasksRoutes } from './routes';

/** With `lostReply` and `noReply` the call takes effect, and the connection drops or hangs. */
type Fault = Reason | 'lostReply' | 'noReply';

export interface GoogleTasksStandIn {
  url: string;
  endpoint: string;
  account(loginId: string): Account;
  /** The method of every call so far. */
  calls: string[];
  /** Asked at every call how it should go wrong, if at all. */
  fault: (method: string) => Fault | undefined;
  stop: () => Promise<void>;
}

function overview(accounts: Map<string, Account>): string {
  const lines = [...accounts].flatMap(([loginId, { lists }]) =>
    [...lists.values()].flatMap((list) => [
      `Login ${loginId}: ${list.title}`,
      ...[...list.tasks.values()]
        .filter((task) => !task.deleted)
        .map(
          (task) =>
            `  [${task.completed ? 'x' : ' '}] ${task.title} ${task.due?.slice(0, 10) ?? ''}`,
        ),
    ]),
  );
  return lines.join('\n') || 'Nobody has connected Google Tasks yet.';
}

/** Google's Tasks API on loopback. Its front page shows every account's tasks. */
export async function startGoogleTasks({ grantOf }: Grants): Promise<GoogleTasksStandIn> {
  const server = fastify({ forceCloseConnections: true });
  const accounts = new Map<string, Account>();
  const faults = new WeakMap<FastifyRequest, Fault>();

  function account(loginId: string): Account {
    const found = accounts.get(loginId) ?? new Account();
    accounts.set(loginId, found);
    return found;
  }

  function accountFor(request: FastifyRequest): Account {
    const grant = grantOf(request.headers.authorization?.replace('Bearer ', '') ?? '');
    if (!grant) throw new Refusal('authError');
    if (!grant.scopes.includes(GOOGLE_TASKS_SCOPE)) {
      throw new Refusal('insufficientPermissions');
    }
    return account(grant.login.id);
  }

  server.get('/', () => overview(accounts));
  await server.register(
    (api, _options, done) => {
      api.addHook('preHandler', (request, _reply, next) => {
        standIn.calls.push(request.method);
        const fault = standIn.fault(request.method);
        if (fault === 'lostReply' || fault === 'noReply') faults.set(request, fault);
        else if (fault) throw new Refusal(fault);
        next();
      });
      api.addHook('onSend', async (request) => {
        if (faults.get(request) === 'lostReply') request.socket.destroy();
        if (faults.get(request) === 'noReply') await once(request.socket, 'close');
      });
      api.setErrorHandler((error, _request, reply) =>
        error instanceof Refusal ? reply.code(error.status).send(error.body) : reply.send(error),
      );
      tasksRoutes(api, accountFor);
      done();
    },
    { prefix: '/tasks/v1' },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const standIn: GoogleTasksStandIn = {
    url,
    endpoint: `${url}/tasks/v1`,
    account,
    calls: [],
    fault: () => undefined,
    stop: () => server.close(),
  };
  return standIn;
}
