import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { SECOND } from '@foredue/core/time/units';
import { assignmentJson, courseJson, plannerJson } from './canvasJson';
import type { School } from './school';

const BUDGET = { size: 600, regainedPerSecond: 10, heldPerRequest: 50, costPerRequest: 0.5 };

export function urlOf(request: FastifyRequest): URL {
  return new URL(request.url, `http://${request.host}`);
}

/** Like Canvas when counting would be slow, it gives no `last` link. */
function pageOf<Item>(items: Item[], reply: FastifyReply, { maxPerPage = 100 }: School): Item[] {
  const url = urlOf(reply.request);
  const size = Math.min(Number(url.searchParams.get('per_page') ?? 10), maxPerPage);
  const page = Number(url.searchParams.get('page') ?? 1);
  const pages = { current: page, ...(page * size < items.length && { next: page + 1 }), first: 1 };

  const links = Object.entries(pages).map(([rel, number]) => {
    url.searchParams.set('page', String(number));
    return `<${url.href}>; rel="${rel}"`;
  });
  reply.header('Link', links.join(','));
  return items.slice((page - 1) * size, page * size);
}

function checkTokens(api: FastifyInstance, school: School): void {
  api.addHook('onRequest', async ({ headers }, reply) => {
    if (!headers['user-agent']) return reply.code(403).send('A User-Agent is required');
    const state = school.tokens[headers.authorization?.replace('Bearer ', '') ?? ''];
    if (state === 'valid') return;

    const error =
      state === 'expired'
        ? { message: 'Expired access token.', expired_at: '2026-01-01T00:00:00Z' }
        : { message: 'Invalid access token.' };
    reply.code(401).header('WWW-Authenticate', 'Bearer realm="canvas-lms"');
    return reply.send({ errors: [error] });
  });
}

function throttle(api: FastifyInstance, school: School): void {
  let remaining = BUDGET.size;
  let countedAt = Date.now();

  api.addHook('onRequest', async (_request, reply) => {
    const regained = ((Date.now() - countedAt) / SECOND) * BUDGET.regainedPerSecond;
    remaining = Math.min(BUDGET.size, remaining + regained);
    countedAt = Date.now();

    if (school.throttleNext || remaining < BUDGET.heldPerRequest) {
      school.throttleNext &&= school.throttleNext - 1;
      reply.code(403).header('X-Rate-Limit-Remaining', '0.0');
      return reply.send('403 Forbidden (Rate Limit Exceeded)\n');
    }
    remaining -= BUDGET.costPerRequest;
    reply.header('X-Request-Cost', BUDGET.costPerRequest);
    reply.header('X-Rate-Limit-Remaining', remaining.toFixed(1));
  });
}

function sendIdsAsNumbersUnlessAsked(api: FastifyInstance): void {
  api.addHook<string>('onSend', ({ headers }, _reply, body, done) => {
    const wantsStrings = headers.accept?.includes('canvas-string-ids');
    done(null, wantsStrings ? body : body.replace(/("(?:\w+_)?id":)"(\d+)"/g, '$1$2'));
  });
}

export function serveCanvasApi(api: FastifyInstance, school: School): void {
  checkTokens(api, school);
  throttle(api, school);
  sendIdsAsNumbersUnlessAsked(api);

  api.get('/users/self', () => ({ id: '1', name: 'Sam Rivera' }));

  api.get('/courses', (request, reply) => {
    const query = urlOf(request).searchParams;
    const courses = school.courses
      .filter(({ role = 'student' }) => (query.get('enrollment_type') ?? role) === role)
      .filter(({ access }) => access !== 'concluded' || query.get('enrollment_state') !== 'active');
    return pageOf(courses.map(courseJson), reply, school);
  });

  api.get<{ Params: { id: string } }>('/courses/:id/assignments', (request, reply) => {
    const course = school.courses.find(({ id }) => id === request.params.id);
    if (!course) {
      reply.code(404);
      return { errors: [{ message: 'The specified resource does not exist.' }] };
    }
    if (course.access === 'forbidden' || course.access === 'restrictedByDate') {
      reply.code(403);
      return { status: 'unauthorized', errors: [{ message: 'user not authorised' }] };
    }
    const { origin, searchParams } = urlOf(request);
    const courseUrl = `${origin}/courses/${course.id}`;
    return pageOf(course.assignments, reply, school).map((assignment) =>
      assignmentJson(assignment, courseUrl, searchParams.getAll('include[]')),
    );
  });

  api.get('/planner/items', (request, reply) => {
    const query = urlOf(request).searchParams;
    const contexts = query.getAll('context_codes[]');
    const [from, to] = [query.get('start_date') ?? '0000', query.get('end_date') ?? '9999'];
    const items = school.courses
      .filter(({ id }) => contexts.length === 0 || contexts.includes(`course_${id}`))
      .flatMap(plannerJson)
      .filter(({ plannable_date: date }) => date !== null && from <= date && date <= to);
    return pageOf(items, reply, school);
  });
}
