import { object, string } from 'yup';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../services/refusal';

export function healthRoutes(api: Api, { db }: Context): void {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Whether this server can reach its database',
        response: { 200: object({ status: string().required() }) },
      },
    },
    async () => {
      await db.execute('select 1').catch(() => {
        throw new Refusal(503, 'database_unavailable', 'The database is not answering');
      });
      return { status: 'ok' };
    },
  );
}
