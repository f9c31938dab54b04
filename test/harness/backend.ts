import { setTimeout } from 'node:timers/promises';
import { staticWebsite } from '@foredue/backend/http/staticWebsite';
import { createLog } from '@foredue/backend/log';
import { readSettings } from '@foredue/backend/settings';
import { startBackend } from '@foredue/backend/start';
import { startInbox } from '../../dev/standins/inbox';
import { startGoogle } from '../../dev/standins/oauth/google';
import { startTwitter } from '../../dev/standins/oauth/twitter';
import { apiClient, deviceOf } from './apiClient';
import { createTestDatabase } from './database';
import { testEnvironment } from './environment';
import { consentAt, signInByMail, signInMails } from './signIn';

const USUAL_CONSENT = {
  google: { login: '1001', scope: 'openid email' },
  twitter: { login: '2001', scope: 'users.read tweet.read' },
};

const DUE_JOBS = `select 1 from graphile_worker.jobs
  where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;

const RESCHEDULE_JOBS_TO_NOW = `select graphile_worker.reschedule_jobs(
  array(select id from graphile_worker.jobs where run_at > now()), now())`;

/**
 * A real backend in this process, with a fresh database, an inbox, and Google and Twitter stand-ins.
 * Options: `env` and `endpoints` to lay over the usual ones; `webRoot`, a browser build to serve;
 * `now`, a clock; and a `database`, `inbox` or `google` that the caller made, and will stop.
 */
export async function startTestBackend(options = {}) {
  const database = options.database ?? (await createTestDatabase());
  const [inbox, google, twitter] = await Promise.all([
    options.inbox ?? startInbox(),
    options.google ?? startGoogle(),
    startTwitter(),
  ]);
  const settings = readSettings({
    ...(await testEnvironment(database, inbox)),
    GOOGLE_CLIENT_ID: google.client.id,
    GOOGLE_CLIENT_SECRET: google.client.secret,
    TWITTER_CLIENT_ID: twitter.client.id,
    TWITTER_CLIENT_SECRET: twitter.client.secret,
    ...options.env,
  });
  const url = settings.publicUrl;
  const logLines = [];

  const backend = await startBackend(settings, {
    endpoints: {
      google: google.endpoints,
      twitter: twitter.endpoints,
      googleTasks: google.url,
      ...options.endpoints,
    },
    website: options.webRoot && staticWebsite(options.webRoot),
    now: options.now ?? Date.now,
    log: createLog({ write: (line) => logLines.push(line) }),
  });
  const query = async (text, values?) =>
    (await backend.context.db.$client.query(text, values)).rows;

  /** Resolves when no job is running or due. Jobs with a future `run_at` stay in the queue. */
  async function waitForDueJobs() {
    while ((await query(DUE_JOBS)).length > 0) await setTimeout(20);
  }

  /** Runs jobs, delayed retries included, until the queue is empty. */
  async function drainJobQueue() {
    while ((await query('select from graphile_worker.jobs')).length > 0) {
      await query(RESCHEDULE_JOBS_TO_NOW);
      await waitForDueJobs();
    }
  }

  return {
    url,
    context: backend.context,
    database,
    google,
    twitter,
    logLines,
    query,
    waitForDueJobs,
    drainJobQueue,
    api: apiClient({ baseURL: url }),
    mails: (address?) => signInMails(inbox, address),
    signIn: (email?) => signInByMail(url, inbox, email),
    device: (signedIn) => deviceOf({ baseURL: url }, signedIn),
    consent: (name, params = {}) =>
      consentAt({ google, twitter }[name], `${url}/auth/callback`, {
        ...USUAL_CONSENT[name],
        ...params,
      }),
    async runJob(task, payload = {}) {
      await query('select graphile_worker.add_job($1, $2)', [task, payload]);
      await waitForDueJobs();
    },
    async stop() {
      await backend.stop();
      await Promise.all([
        twitter.stop(),
        options.google ?? google.stop(),
        options.inbox ?? inbox.stop(),
        options.database ?? database.drop(),
      ]);
    },
  };
}
