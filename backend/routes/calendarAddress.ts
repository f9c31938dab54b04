import { object, string } from 'yup';
import type { Context } from '../context';
import { deleteAddress } from '../db/queries/calendarAddresses';
import type { Api } from '../http/api';
import { NO_CONTENT } from '../http/openApi';
import { addressOf, calendarAt, createAddress } from '../services/calendarAddress';

const response = { 200: object({ url: string().nullable().defined() }) };

export function calendarAddressRoutes(api: Api, context: Context): void {
  api.get(
    '/calendar/address',
    { schema: { summary: 'The private calendar address; null while it is off', response } },
    async ({ account }) => ({ url: await addressOf(context, account.id) }),
  );

  api.put(
    '/calendar/address',
    { schema: { summary: 'Create the private calendar address, unless there is one', response } },
    async ({ account }) => {
      await createAddress(context, account.id);
      return { url: await addressOf(context, account.id) };
    },
  );

  api.delete(
    '/calendar/address',
    { schema: { summary: 'Revoke the private calendar address', response: NO_CONTENT } },
    async ({ account }, reply) => {
      await deleteAddress(context.db, account.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/calendar/:token.ics',
    {
      config: { public: true },
      schema: {
        summary: 'Deadlines and planned sessions, as iCalendar',
        params: object({ token: string().required() }),
      },
    },
    async ({ params }, reply) => {
      const calendar = await calendarAt(context, params.token);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('x-robots-tag', 'noindex')
        .send(calendar);
    },
  );
}
