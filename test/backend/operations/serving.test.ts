import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startTestBackend } from '../../harness/backend';
import { newSubmission } from '../../harness/changes';
import { anAddress } from '../../harness/signIn';

const PAGE = '<title>Foredue</title>';
const BUNDLE = `index-${'0f'.repeat(16)}.js`;
const webRoot = mkdtempSync(join(tmpdir(), 'foredue-web-'));
const files = { 'index.html': PAGE, 'sw.js': '', [BUNDLE]: 'start();'.repeat(1000) };
for (const [name, text] of Object.entries(files)) writeFileSync(join(webRoot, name), text);

const backend = await startTestBackend({ webRoot });
afterAll(async () => {
  await backend.stop();
  rmSync(webRoot, { recursive: true });
});

const visit = (address) =>
  fetch(new URL(address, backend.url), { headers: { accept: 'text/html' } });

test.each(['/', '/sign-in', '/consent?code=1', '/submissions/42/edit'])(
  '%s is the app',
  async (path) => {
    const page = await visit(path);
    expect(await page.text()).toBe(PAGE);
    expect(Object.fromEntries(page.headers)).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
    expect(page.headers.has('cross-origin-opener-policy')).toBe(false);
  },
);

test('hashed files are compressed and kept; the service worker and the API are not kept', async () => {
  const { headers } = await visit(BUNDLE);
  expect(headers.get('content-encoding')).toMatch(/gzip|br|zstd/);
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await visit('/sw.js')).headers.get('cache-control')).toBe('no-cache');
  expect((await visit('/health')).headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['get', '/missing.js', 404],
  ['post', '/nowhere', 404],
  ['get', '/%E0%A4%A', 400],
])('%s %s is an error in the API’s form', async (method, url, status) => {
  const reply = await backend.api.request({ method, url });
  expect([reply.status, Object.keys(reply.data)]).toEqual([status, ['code', 'message']]);
});

test('after a mail scanner has loaded the link, the student’s own click works, once', async () => {
  const email = anAddress();
  await backend.api.post('/auth/email/send', { email });
  const [{ link, token }] = await backend.mails(email);
  expect((await visit(link)).status).toBe(200);
  await backend.api.post('/auth/email/peek', { token });

  expect((await backend.api.post('/auth/email/verify', { token })).status).toBe(200);
  expect((await backend.api.post('/auth/email/verify', { token })).status).toBe(410);
});

test('the OpenAPI description comes from the routes’ own rules', async () => {
  const { paths } = (await backend.api.get('/openapi.json')).data;
  expect(paths['/sync'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['changes'],
    properties: { changes: { maxItems: 500 }, timeZone: { maxLength: 100 } },
  });
  for (const operation of Object.values(paths).flatMap(Object.values))
    expect(operation).toHaveProperty('summary');
});

test('the log holds no token or personal text, even when a query fails', async () => {
  const student = await backend.signIn();
  await backend.api.get('/auth/callback?state=web.1&code=consent-code');
  await backend.query('alter table records add check (false) not valid');
  await backend.query('alter table sign_in_links add check (false) not valid');
  await student.push([newSubmission({ title: 'Private diary' })]);
  await backend.api.post('/auth/email/send', { email: student.user.email });

  const lines = backend.logLines.map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/sync', status: 500 }),
  );
  expect(lines.flatMap(({ err }) => (err ? (err.cause ?? err).code : []))).toEqual([
    '23514',
    '23514',
  ]);
  for (const secret of [student.token, student.user.email, 'Private diary', 'consent-code']) {
    expect(backend.logLines.join()).not.toContain(secret);
  }
});
