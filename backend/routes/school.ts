import type { FastifyRequest } from 'fastify';
import { number, object, string } from 'yup';
import { canvasCredentials, feedRequest } from '@foredue/core/api/school';
import { uuid } from '@foredue/core/records/fields';
import { MINUTE } from '@foredue/core/time/units';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { NO_CONTENT } from '../http/openApi';
import { limitRate } from '../services/rateLimit';
import { disconnectCanvas, syncCanvas, testCanvas } from '../services/school/canvas';
import { addFeed, removeFeed, syncFeed } from '../services/school/feeds';

const SCHOOL_VISITS = { name: 'schoolVisits', max: 60, windowMs: 10 * MINUTE };

const IDENTIFIED = { 200: object({ name: string().defined() }) };
const IMPORTED = {
  200: object({
    added: number().defined(),
    updated: number().defined(),
    summary: string().defined(),
  }),
};
const feedParams = object({ id: uuid('Calendar').defined() });

export function schoolRoutes(api: Api, context: Context): void {
  const preHandler = ({ account }: Pick<FastifyRequest, 'account'>): Promise<void> =>
    limitRate(context, SCHOOL_VISITS, account.id);

  api.post(
    '/canvas/test',
    {
      preHandler,
      schema: { summary: 'Check a Canvas token', body: canvasCredentials, response: IDENTIFIED },
    },
    ({ body }) => testCanvas(context, body),
  );

  api.post(
    '/canvas/sync',
    {
      preHandler,
      schema: { summary: 'Link Canvas and import', body: canvasCredentials, response: IMPORTED },
    },
    ({ account, body }) => syncCanvas(context, account.id, body),
  );

  api.delete(
    '/canvas',
    { schema: { summary: 'Disconnect Canvas and keep its work', response: NO_CONTENT } },
    async ({ account }, reply) => {
      await disconnectCanvas(context, account.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/feeds',
    {
      preHandler,
      schema: { summary: 'Add a calendar feed and read it', body: feedRequest, response: IMPORTED },
    },
    ({ account, body }) => addFeed(context, account, body.url),
  );

  api.post(
    '/feeds/:id/sync',
    {
      preHandler,
      schema: { summary: 'Read a calendar feed now', params: feedParams, response: IMPORTED },
    },
    ({ account, params }) => syncFeed(context, account, params.id),
  );

  api.delete(
    '/feeds/:id',
    { schema: { summary: 'Remove a calendar feed', params: feedParams, response: NO_CONTENT } },
    async ({ account, params }, reply) => {
      await removeFeed(context, { userId: account.id, id: params.id });
      return reply.code(204).send();
    },
  );
}
