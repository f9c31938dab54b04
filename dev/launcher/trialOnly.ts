import { fastify } from 'fastify';
import { sendError } from '@foredue/backend/http/errors';
import { Refusal } from '@foredue/backend/services/refusal';
import type { DevServer, Site } from '../backend/start';

/** Serves the app with no backend, which is all that the trial needs. */
export async function serveTrialOnly(
  { host, port, website }: Site,
  reason: string,
): Promise<DevServer> {
  const server = fastify({ forceCloseConnections: true }).setErrorHandler(sendError);
  for (const path of ['/auth/*', '/sync', '/account', '/health']) {
    server.all(path, () => {
      throw new Refusal(503, 'database_unavailable', 'Accounts aren’t available right now');
    });
  }
  await server.register(website).listen({ host, port });
  return { directions: { 'Trial only': reason }, stop: () => server.close() };
}
