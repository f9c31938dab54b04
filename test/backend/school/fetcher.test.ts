import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createCanvasClient } from '@foredue/backend/providers/canvas/client';
import { CANVAS_LIMITS } from '@foredue/backend/providers/canvas/session';
import { createSchoolFetcher } from '@foredue/backend/providers/school/fetcher';

async function serve(answer = (_request, response) => response.end('hello')) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();
  const site = { port, host: `127.0.0.1:${port}`, url: `http://127.0.0.1:${port}`, connections: 0 };
  server.on('connection', () => (site.connections += 1));
  return site;
}

const redirectTo = (location) =>
  serve((_request, response) => response.writeHead(302, { location }).end());
const trusting = (...sites) => createSchoolFetcher(sites.map(({ host }) => host));
const ANYTHING = { accept: '*/*' };
const failsWith = (code, attempt) => expect(attempt).rejects.toMatchObject({ code });

test.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'https://localhost',
  'https://2130706433',
  'https://[::ffff:127.0.0.1]',
])('%s is never connected to, directly or by a redirect', async (origin) => {
  const inside = await serve();
  const school = await redirectTo(`${origin}:${inside.port}/`);

  await failsWith('address_not_allowed', trusting(school)(`${origin}:${inside.port}/`, ANYTHING));
  await failsWith('address_not_allowed', trusting(school)(school.url, ANYTHING));
  expect(inside.connections).toBe(0);
});

test('a feed may move to another allowed site, but a token never follows', async () => {
  const other = await serve();
  const school = await redirectTo(other.url);
  const fetchSchool = trusting(school, other);

  await failsWith('not_canvas', fetchSchool(school.url, { ...ANYTHING, token: 'secret' }));
  expect(other.connections).toBe(0);
  expect(await fetchSchool(school.url, ANYTHING)).toMatchObject({ body: 'hello' });
});

test('a token follows a redirect within its own site', async () => {
  const school = await serve(({ url, headers }, response) =>
    url === '/new'
      ? response.end(headers.authorization)
      : response.writeHead(301, { location: '/new' }).end(),
  );
  const { body } = await trusting(school)(school.url, { ...ANYTHING, token: 'secret' });
  expect(body).toBe('Bearer secret');
});

test('a circle of redirects ends', async () => {
  const school = await redirectTo('/again');
  await failsWith('school_unreachable', trusting(school)(school.url, ANYTHING));
});

test('size is measured after decompression', async () => {
  const packed = gzipSync(Buffer.alloc(11 * 1024 * 1024));
  const school = await serve((_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(packed),
  );
  await failsWith('too_much_data', trusting(school)(school.url, ANYTHING));
});

test('an answer that trickles for ever is cut off', async () => {
  const school = await serve((_request, response) => {
    const trickle = setInterval(() => response.write('.'), 10);
    response.on('close', () => clearInterval(trickle));
  });
  const attempt = createSchoolFetcher([school.host], 200)(school.url, ANYTHING);
  await expect(attempt).rejects.toThrow(/took too long/);
});

async function readCanvasWithNextPage(nextPage, ...alsoTrusted) {
  const school = await serve((_request, response) =>
    response.writeHead(200, { link: `<${nextPage()}>; rel="next"` }).end('[]'),
  );
  const canvas = createCanvasClient(trusting(school, ...alsoTrusted), {
    ...CANVAS_LIMITS,
    requests: 20,
  });
  return canvas.read({ baseUrl: school.url, token: 'secret' }, Date.now());
}

test('a next page on another site is not asked for', async () => {
  const other = await serve();
  await failsWith(
    'not_canvas',
    readCanvasWithNextPage(() => other.url, other),
  );
  expect(other.connections).toBe(0);
});

test('a list stops at a page that it has seen, and an endless one is refused', async () => {
  let page = 0;
  expect(await readCanvasWithNextPage(() => '/same')).toMatchObject({ work: [] });
  await failsWith(
    'too_much_data',
    readCanvasWithNextPage(() => `/page/${++page}`),
  );
  expect(page).toBe(20);
});
