import type { FastifyPluginAsync } from 'fastify';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { calendarAddress } from './features/calendarAddress';
import type { Feature } from './features/feature';
import { googleTasks } from './features/googleTasks';
import { housekeeping } from './features/housekeeping';
import { school } from './features/school';
import { createServer } from './http/server';
import { startWorker } from './jobs/worker';
import { accountRoutes } from './routes/account';
import { emailSignInRoutes } from './routes/emailSignIn';
import { healthRoutes } from './routes/health';
import { providerSignInRoutes } from './routes/providerSignIn';
import { syncRoutes } from './routes/sync';
import { createCipher } from './services/cipher';
import type { Settings } from './settings';

export interface Services extends Pick<Context, 'endpoints' | 'log' | 'now'> {
  /** Answers every address that is not the API's. */
  website?: FastifyPluginAsync;
}

export interface Backend {
  context: Context;
  /** Lets the requests and jobs in hand finish. */
  stop: () => Promise<void>;
}

const OWN_ROUTES = [
  healthRoutes,
  emailSignInRoutes,
  providerSignInRoutes,
  accountRoutes,
  syncRoutes,
];

export async function startBackend(
  settings: Settings,
  { website, ...services }: Services,
): Promise<Backend> {
  const db = openDatabase(settings.databaseUrl, services.log);
  const context = { ...services, settings, db, cipher: createCipher(settings.encryptionKey) };
  const features: Feature[] = [
    { routes: (api) => OWN_ROUTES.forEach((addRoutes) => addRoutes(api, context)) },
    housekeeping(context),
    school(context),
    googleTasks(context),
    calendarAddress(context),
  ];

  const closers = [() => db.$client.end()];
  async function stop(): Promise<void> {
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    await migrate(db);
    const server = await createServer(context, features, website);
    closers.push(await startWorker(context, features), () => server.close());
    await server.listen({ host: settings.host, port: settings.port });
    return { context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
