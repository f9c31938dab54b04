import type { FastifyPluginAsync } from 'fastify';
import { createLog } from '@foredue/backend/log';
import { startBackend } from '@foredue/backend/start';
import { startGoogleTasks } from '../standins/googleTasks/server';
import { startInbox } from '../standins/inbox';
import { startGoogle } from '../standins/oauth/google';
import { startTwitter } from '../standins/oauth/twitter';
import { CANVAS_TOKENS } from '../standins/school/sampleSchool';
import { startSchoolStandIn } from '../standins/school/server';
import { freePort } from './freePort';

export interface Site {
  /** The address to listen on. */
  host: string;
  /** The address by which a browser or a phone reaches this computer. */
  publicHost: string;
  port: number;
  url: string;
  website: FastifyPluginAsync;
}

export interface DevServer {
  /** What to tell the developer, by label. */
  directions: Record<string, string>;
  stop: () => Promise<void>;
}

/** The real backend, with a stand-in for every outside service. */
export async function startDevBackend(site: Site, databaseUrl: string): Promise<DevServer> {
  const inboxPort = await freePort(1080);
  const inbox = await startInbox({ host: site.host, port: inboxPort });
  const google = await startGoogle(site.publicHost);
  const twitter = await startTwitter(site.publicHost);
  const tasks = await startGoogleTasks(google);
  // Links keep their school's address, so it should be the same on the next run.
  const school = await startSchoolStandIn({ port: await freePort(4100) });

  const backend = await startBackend(
    {
      databaseUrl,
      host: site.host,
      port: site.port,
      publicUrl: site.url,
      smtpUrl: inbox.smtpUrl,
      mailFrom: 'Foredue <hello@foredue.example>',
      encryptionKey: Buffer.alloc(32, 'for development only'),
      trustedSchoolHosts: [school.host],
      trustedProxies: [],
      google: google.client,
      twitter: twitter.client,
    },
    {
      endpoints: {
        google: google.endpoints,
        twitter: twitter.endpoints,
        googleTasks: tasks.endpoint,
      },
      website: site.website,
      log: createLog(process.stdout).child({}, { level: 'warn' }),
      now: Date.now,
    },
  );

  return {
    directions: {
      Inbox: `http://${new URL(site.url).hostname}:${inboxPort}`,
      Canvas: `${school.url} with the token ${CANVAS_TOKENS.valid}`,
      'Calendar feed': school.feedUrl('moodle'),
      'Google Tasks': tasks.url,
    },
    async stop() {
      await backend.stop();
      await Promise.all([inbox, google, twitter, tasks, school].map((standIn) => standIn.stop()));
    },
  };
}
