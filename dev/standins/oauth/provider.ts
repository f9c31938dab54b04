import formbody from '@fastify/formbody';
import { fastify } from 'fastify';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import type { OAuthClient } from '@foredue/backend/settings';
import { GOOGLE_TASKS_SCOPE } from '@foredue/core/api/googleTasks';
import type { TestLogin } from '../../testLogins';
import { consentPage } from './consentPage';
import { trackGrants, type Grants } from './grants';

export interface OAuthStandIn extends Grants {
  url: string;
  client: OAuthClient;
  service: OAuth2Service;
  stop: () => Promise<void>;
}

interface ConsentRequest {
  Querystring: Record<string, string>;
  Body: { login?: string; tasks?: string };
}

export async function startProvider(
  name: string,
  logins: TestLogin[],
  host: string,
): Promise<OAuthStandIn> {
  const client = { id: `foredue-${name.toLowerCase()}`, secret: 'stand-in-secret' };
  const service = new OAuth2Service(new OAuth2Issuer());
  await service.issuer.keys.generate('RS256');

  const server = fastify({ forceCloseConnections: true });
  await server.register(formbody);
  server.addHook('onRequest', (request, reply, done) => {
    if (!request.is404) return done();
    reply.hijack();
    service.requestHandler(request.raw, reply.raw);
  });

  server.get<ConsentRequest>('/consent', ({ query: { scope = '' } }, reply) =>
    reply.type('text/html').send(consentPage(name, logins, scope.includes(GOOGLE_TASKS_SCOPE))),
  );
  server.post<ConsentRequest>('/consent', ({ query, body }, reply) => {
    const granted = query.scope
      ?.split(' ')
      .filter((scope) => scope !== GOOGLE_TASKS_SCOPE || body.tasks);
    const answer = { ...query, login: body.login ?? '', scope: granted?.join(' ') ?? '' };
    return reply.redirect(`/authorize?${new URLSearchParams(answer).toString()}`, 303);
  });

  const url = await server.listen({ host, port: 0 });
  service.issuer.url = url;
  return {
    url,
    client,
    service,
    ...trackGrants(service, client, logins),
    stop: () => server.close(),
  };
}
