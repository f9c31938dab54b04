import type { IncomingMessage } from 'node:http';
import type { MutableResponse } from 'oauth2-mock-server';
import { bearerTokenOf } from '@foredue/backend/http/api';
import type { Endpoints } from '@foredue/backend/providers/endpoints';
import { TWITTER_LOGINS } from '../../testLogins';
import type { Grant } from './grants';
import { startProvider, type OAuthStandIn } from './provider';

type TwitterStandIn = OAuthStandIn & { endpoints: Endpoints['twitter'] };

function currentUser(grant: Grant | undefined): MutableResponse {
  if (!grant) return { statusCode: 401, body: { title: 'Unauthorized' } };
  if (!['users.read', 'tweet.read'].every((scope) => grant.scopes.includes(scope))) {
    return { statusCode: 403, body: { title: 'Forbidden' } };
  }
  const { id, name, hint } = grant.login;
  return { statusCode: 200, body: { data: { id, name, username: hint.slice(1) } } };
}

export async function startTwitter(host = '127.0.0.1'): Promise<TwitterStandIn> {
  const provider = await startProvider('Twitter', TWITTER_LOGINS, host);
  const { url, service, grantOf } = provider;
  service.on('beforeUserinfo', (response: MutableResponse, request: IncomingMessage) =>
    Object.assign(response, currentUser(grantOf(bearerTokenOf(request)))),
  );
  return {
    ...provider,
    endpoints: {
      authorization: `${url}/consent`,
      token: `${url}/token`,
      currentUser: `${url}/userinfo`,
    },
  };
}
