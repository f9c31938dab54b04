import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  FastifyTypeProvider,
} from 'fastify';
import type { InferType, ISchema } from 'yup';
import { hasMoreBracketsThan } from '@foredue/core/json/shape';
import type { Context } from '../context';
import type { Account } from '../db/queries/accounts';
import { createAuthenticator } from '../services/accounts/sessions';
import { invalidRequest } from '../services/refusal';
import { compileValidator } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a bearer token unless it says this. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** The caller's account. Public routes have none. */
    account: Account;
  }
}

interface YupTypes extends FastifyTypeProvider {
  validator: this['schema'] extends ISchema<unknown> ? InferType<this['schema']> : unknown;
}

/** Fastify, with yup schemas that check, type and describe each route. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  YupTypes
>;

export function bearerTokenOf({ headers }: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Far more than the few thousand in a full batch. */
const MAX_BRACKETS = 250_000;

/** HTTP clients give a request with no body all sorts of content types, so none is refused. */
function readBodiesAsJson(scope: FastifyInstance): void {
  const parseJson = scope.getDefaultJsonParser('remove', 'remove');
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null);
    if (hasMoreBracketsThan(MAX_BRACKETS, body))
      return done(
        invalidRequest('body', `must hold at most ${MAX_BRACKETS} nested objects and lists`),
      );
    void parseJson(request, body, done);
  });
}

export function asApi(scope: FastifyInstance, context: Context): Api {
  const authenticate = createAuthenticator(context);

  readBodiesAsJson(scope);
  scope.setValidatorCompiler(compileValidator);
  // A response's schema only describes it.
  scope.setSerializerCompiler(() => (data) => JSON.stringify(data));
  scope.decorateRequest('account');
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    request.account = await authenticate(bearerTokenOf(request));
  });
  return scope.withTypeProvider<YupTypes>();
}
