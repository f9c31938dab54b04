import type { Context } from '../context';
import { bearerTokenOf, type Api } from '../http/api';
import { NO_CONTENT } from '../http/openApi';
import { deleteAccount } from '../services/accounts/accounts';
import { signOut } from '../services/accounts/sessions';

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this device’s session', response: NO_CONTENT } },
    async (request, reply) => {
      await signOut(context, bearerTokenOf(request));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account and all its data', response: NO_CONTENT } },
    async ({ account }, reply) => {
      await deleteAccount(context, account.id);
      return reply.code(204).send();
    },
  );
}
