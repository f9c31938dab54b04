import { fileURLToPath } from 'node:url';
import proxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

// Expo serves no folder outside its own project.
const PUBLIC_FILES = fileURLToPath(new URL('../../frontend/public', import.meta.url));

/** Expo's dev server, in the place that the browser build has in production. */
export function expoWebsite(upstream: string, ready: Promise<void>): FastifyPluginAsync {
  return async (site) => {
    site.addHook('onRequest', async (_request, reply) => {
      // Live reloading evaluates code, which the production policy forbids.
      reply.raw.removeHeader('content-security-policy');
      await ready;
    });
    await site.register(fastifyStatic, {
      root: PUBLIC_FILES,
      wildcard: false,
      globIgnore: ['index.html'],
    });
    // Of the service worker, only the part that shows reminders: a cache would hide edits.
    site.get('/sw.js', (_request, reply) => reply.sendFile('notices.js'));
    await site.register(proxy, {
      upstream,
      websocket: true,
      // The first bundle can take minutes.
      undici: { headersTimeout: 0, bodyTimeout: 0 },
      replyOptions: {
        rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
      },
    });
  };
}
