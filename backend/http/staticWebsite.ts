import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { notFound } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the browser build. The app draws its own screens, so every page is `index.html`. */
export function staticWebsite(root: string): FastifyPluginAsync {
  return async (site) => {
    await site.register(fastifyStatic, {
      root,
      wildcard: false,
      cacheControl: false,
      setHeaders: (response, path) => {
        const lifetime = HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache';
        response.setHeader('cache-control', lifetime);
      },
    });
    site.get('/*', (request, reply) =>
      request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : notFound(),
    );
  };
}
