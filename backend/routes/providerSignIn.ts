import { object, string } from 'yup';
import { CONSENT_RETURN, consentBody } from '@foredue/core/api/auth';
import { text } from '@foredue/core/records/fields';
import type { Context } from '../context';
import type { Api } from '../http/api';
import {
  describeProviders,
  signInWithGoogle,
  signInWithGoogleIdToken,
  signInWithTwitter,
} from '../services/accounts/providerSignIn';
import { invalidRequest } from '../services/refusal';
import { SIGNED_IN, signInRoute } from './signInRoute';

const googleBody = consentBody
  .partial()
  .shape({ nonce: text('Nonce', 500), idToken: text('ID token', 8000) });

const callbackQuery = consentBody
  .pick(['code'])
  .partial()
  .shape({
    state: text('State', 500)
      .required()
      .matches(/^(app|web)\./, 'must begin with app. or web.'),
    error: text('Error', 200),
  });

const provider = object({
  clientId: string().required(),
  authorizationEndpoint: string().required(),
  redirectUri: string().required(),
}).nullable();

export function providerSignInRoutes(api: Api, context: Context): void {
  api.get(
    '/auth/providers',
    {
      config: { public: true },
      schema: {
        summary: 'Where to ask for consent; null for a provider that is not set up',
        response: { 200: object({ google: provider, twitter: provider }) },
      },
    },
    () => describeProviders(context),
  );

  api.get(
    '/auth/callback',
    {
      config: { public: true },
      schema: {
        summary: 'Forward a provider’s answer to the app',
        querystring: callbackQuery,
        response: { 302: { type: 'null' } },
      },
    },
    ({ query }, reply) => {
      const target = query.state.startsWith('app.') ? CONSENT_RETURN.app : CONSENT_RETURN.web;
      const answer = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
      return reply.redirect(`${target}?${answer.toString()}`);
    },
  );

  api.post(
    '/auth/google',
    {
      ...signInRoute(context),
      schema: {
        summary: 'Sign in with Google’s consent, or its ID token',
        body: googleBody,
        response: SIGNED_IN,
      },
    },
    ({ body: { idToken, code, codeVerifier, nonce } }) => {
      if (idToken) return signInWithGoogleIdToken(context, idToken, nonce);
      if (code && codeVerifier && nonce)
        return signInWithGoogle(context, { code, codeVerifier }, nonce);
      throw invalidRequest('code, codeVerifier and nonce', 'are required, unless idToken is given');
    },
  );

  api.post(
    '/auth/twitter',
    {
      ...signInRoute(context),
      schema: { summary: 'Sign in with Twitter’s consent', body: consentBody, response: SIGNED_IN },
    },
    ({ body }) => signInWithTwitter(context, body),
  );
}
