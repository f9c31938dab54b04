import { object } from 'yup';
import { emailAddress, signInCode } from '@foredue/core/api/auth';
import { text } from '@foredue/core/records/fields';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { NO_CONTENT } from '../http/openApi';
import {
  addressOfLink,
  sendSignInLink,
  signInWithCode,
  signInWithLink,
} from '../services/accounts/emailSignIn';
import { invalidRequest } from '../services/refusal';
import { SIGNED_IN, signInRoute } from './signInRoute';

const linkToken = text('Token', 200);
const addressed = object({ email: emailAddress });

export function emailSignInRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/email/send',
    {
      ...signInRoute(context),
      schema: { summary: 'Mail a sign-in link and code', body: addressed, response: NO_CONTENT },
    },
    async ({ body }, reply) => {
      await sendSignInLink(context, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/email/peek',
    {
      ...signInRoute(context),
      schema: {
        summary: 'Read the address that a link signs in, without spending it',
        body: object({ token: linkToken.required() }),
        response: { 200: addressed },
      },
    },
    async ({ body }) => ({ email: await addressOfLink(context, body.token) }),
  );

  api.post(
    '/auth/email/verify',
    {
      ...signInRoute(context),
      schema: {
        summary: 'Sign in with a link’s token, or with an address and its code',
        body: object({
          token: linkToken,
          email: emailAddress.optional(),
          code: signInCode.optional(),
        }),
        response: SIGNED_IN,
      },
    },
    ({ body: { token, email, code } }) => {
      if (token) return signInWithLink(context, token);
      if (email && code) return signInWithCode(context, email, code);
      throw invalidRequest('token', 'is required, unless email and code are given');
    },
  );
}
