import compress from '@fastify/compress';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyPluginAsync,
} from 'fastify';
import { MINUTE } from '@foredue/core/time/units';
import type { Context } from '../context';
import type { Feature } from '../features/feature';
import { asApi } from './api';
import { notFound, sendError } from './errors';
import { serveOpenApi } from './openApi';
import { addSecurityHeaders } from './securityHeaders';

const USUAL_BODY_LIMIT = 64 * 1024;

export async function createServer(
  context: Context,
  features: Feature[],
  website?: FastifyPluginAsync,
): Promise<FastifyInstance> {
  const { trustedProxies } = context.settings;
  const loggerInstance: FastifyBaseLogger = context.log;
  const server = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: USUAL_BODY_LIMIT,
    requestTimeout: 2 * MINUTE,
    frameworkErrors: sendError,
  });

  server.setErrorHandler(sendError).setNotFoundHandler(notFound);
  // The route's pattern is logged and the address is not, since an address can hold a secret.
  server.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
  server.addHook('onRequest', addSecurityHeaders);
  await server.register(compress, { globalDecompression: false });

  await server.register(async (scope) => {
    const api = asApi(scope, context);
    await serveOpenApi(scope);
    for (const { routes } of features) routes?.(api);
  });
  if (website) await server.register(website);
  return server;
}
