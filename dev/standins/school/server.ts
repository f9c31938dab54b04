import Fastify, { type FastifyInstance } from 'fastify';
import { serveCanvasApi, urlOf } from './canvasApi';
import { blackboardFeed, brightspaceFeed, canvasFeed, moodleFeed } from './feeds';
import { sampleSchool } from './sampleSchool';
import type { School } from './school';

const SIGN_IN_PAGE = '<!DOCTYPE html><title>Sign in</title><h1>Sign in to your school</h1>';

/** Where each platform serves a student's calendar, and what it answers to a wrong secret. */
const PLATFORMS = {
  canvas: {
    path: '/feeds/calendars/user_:secret.ics',
    write: canvasFeed,
    refusal: { status: 400, body: '<!DOCTYPE html><h1>Invalid feed</h1>' },
  },
  moodle: {
    path: '/calendar/export_execute.php?userid=1&authtoken=:secret&preset_what=all&preset_time=recentupcoming',
    write: moodleFeed,
    refusal: { status: 200, body: 'Invalid authentication' },
  },
  brightspace: {
    path: '/d2l/le/calendar/feed/user/feed.ics?token=:secret',
    write: brightspaceFeed,
    refusal: { status: 200, body: SIGN_IN_PAGE },
  },
  blackboard: {
    path: '/webapps/calendar/calendarFeed/:secret/learn.ics',
    write: blackboardFeed,
    refusal: { status: 404, body: '' },
  },
};

export interface SchoolStandIn {
  url: string;
  /** The entry that the backend needs in `TRUSTED_SCHOOL_HOSTS`. */
  host: string;
  school: School;
  /** The path and query of each request so far. */
  requests: string[];
  feedUrl(platform: keyof typeof PLATFORMS): string;
  stop(): Promise<void>;
}

function serveFeeds(server: FastifyInstance, school: School): void {
  for (const { path, write, refusal } of Object.values(PLATFORMS)) {
    server.get(path.replace(/\?.*/, ''), (request, reply) => {
      if (request.url !== path.replace(':secret', school.feedSecret)) {
        return reply.code(refusal.status).type('text/html').send(refusal.body);
      }
      return reply.type('text/calendar; charset=utf-8').send(write(school, urlOf(request).origin));
    });
  }
}

/** One school on loopback, with a Canvas API and the calendar feeds of four platforms. */
export async function startSchoolStandIn({
  port = 0,
  school = sampleSchool(),
} = {}): Promise<SchoolStandIn> {
  const server = Fastify({ forceCloseConnections: true });
  const requests: string[] = [];

  server.addHook('onRequest', async (request, reply) => {
    requests.push(request.url);
    if (school.fault === 'down') return reply.code(503).send('Down for maintenance');
    if (school.fault === 'signInPage') return reply.type('text/html').send(SIGN_IN_PAGE);
    if (school.fault === 'silent') reply.hijack();
  });
  serveFeeds(server, school);
  server.register(
    (api, _options, done) => {
      serveCanvasApi(api, school);
      done();
    },
    { prefix: '/api/v1' },
  );

  const url = await server.listen({ host: '127.0.0.1', port });
  return {
    url,
    host: new URL(url).host,
    school,
    requests,
    feedUrl: (platform) => url + PLATFORMS[platform].path.replace(':secret', school.feedSecret),
    stop: () => server.close(),
  };
}
