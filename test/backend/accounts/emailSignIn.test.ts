import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DAY, MINUTE } from '@foredue/core/time/units';
import { startTestBackend } from '../../harness/backend';
import { anAddress } from '../../harness/signIn';

let time = Date.now();
const backend = await startTestBackend({ now: () => time });
afterAll(backend.stop);

const send = (email, { api } = backend) => api.post('/auth/email/send', { email });
const verify = (proof) => backend.api.post('/auth/email/verify', proof);

async function anotherServer(env?) {
  const other = await startTestBackend({ database: backend.database, now: () => time, env });
  onTestFinished(other.stop);
  return other;
}

test('the mail gives its link and code as text and as a page', async () => {
  const email = `o'brien+maths@school.example`;
  await send(email);
  const [{ from, subject, text, html, link, token, code }] = await backend.mails(email);

  expect([from.name, subject]).toEqual(['Foredue', 'Sign in to Foredue']);
  expect(link).toBe(`${backend.url}/sign-in#token=${token}`);
  expect(text).toContain('15 minutes');
  expect(html).toContain(`href="${link}"`);
  expect(html).toContain(code);
});

test('the database holds no link, code or session token', async () => {
  const { token: sessionToken, user } = await backend.signIn();
  await send(user.email);
  const { token, code } = (await backend.mails(user.email)).at(-1);

  const stored = JSON.stringify(await backend.database.contents());
  expect(stored).toContain(user.email);
  for (const secret of [sessionToken, token, `"${code}"`]) expect(stored).not.toContain(secret);
});

test.each([
  '',
  'ada',
  'a@b.example, c@d.example',
  'a@b.example\r\nBcc: c@d.example',
  'a\0@b.example',
  {},
  null,
])('the address %j is refused by name', async (email) => {
  expect(await send(email)).toMatchObject({
    status: 400,
    data: { message: expect.stringMatching(/^email: /) },
  });
});

test('links opened at once sign in once each, to one account', async () => {
  const email = anAddress();
  await Promise.all([send(email), send(email), send(email)]);
  const mails = await backend.mails(email);
  const replies = await Promise.all([...mails, ...mails].map(({ token }) => verify({ token })));

  const userIds = replies.flatMap(({ data }) => data.user?.id ?? []);
  expect([userIds.length, new Set(userIds).size]).toEqual([3, 1]);
});

test('a code is of no use with another address', async () => {
  const [own, other] = [anAddress(), anAddress()];
  await Promise.all([send(own), send(other)]);
  const [{ code }] = await backend.mails(own);
  expect((await verify({ email: other, code })).data.code).toBe('wrong_code');
});

test('an address gets five mails in a quarter of an hour, across servers', async () => {
  const [email, other] = [anAddress(), await anotherServer()];
  const replies = await Promise.all(
    Array.from({ length: 8 }, (_, index) => send(email, index % 2 ? backend : other)),
  );

  expect(replies.filter(({ status }) => status === 204)).toHaveLength(5);
  expect(replies.find(({ status }) => status === 429)).toMatchObject({
    headers: { 'retry-after': '900' },
    data: { code: 'rate_limited', message: 'Too many tries. Try again in 15 minutes.' },
  });
  time += 15 * MINUTE;
  expect((await send(email)).status).toBe(204);
});

test('a class behind one IP address can sign in, but a forged header escapes no limit', async () => {
  const replies = await Promise.all(Array.from({ length: 40 }, () => send(anAddress())));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([204]));

  await backend.query('update rate_limits set uses = 6000');
  const from = ({ api }) =>
    api.post('/auth/email/peek', { token: 'any' }, { headers: { 'x-forwarded-for': '192.0.2.7' } });
  expect((await from(backend)).status).toBe(429);
  expect((await from(await anotherServer({ TRUSTED_PROXIES: '127.0.0.1' }))).status).toBe(410);
  time += DAY;
});

test.each([
  ['down', (socket) => socket.end('421 Try later\r\n')],
  ['slow', (socket) => socket.resume()],
])('mail that is %s is reported, and costs the student no tries', async (_fault, greet) => {
  const smtp = createServer(greet).listen(0, '127.0.0.1');
  onTestFinished(() => void smtp.close());
  await once(smtp, 'listening');
  const troubled = await anotherServer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}?greetingTimeout=200`,
  });

  const email = anAddress();
  const replies = await Promise.all(Array.from({ length: 5 }, () => send(email, troubled)));
  for (const reply of replies)
    expect(reply).toMatchObject({ status: 503, data: { code: 'mail_unavailable' } });
  expect(troubled.logLines.join()).not.toContain(email);
  expect((await verify({ email, code: '123456' })).status).toBe(410);
  expect((await send(email)).status).toBe(204);
});

test('a session lasts while it is used, and ends after 180 idle days', async () => {
  const { api } = await backend.signIn();
  for (const [idleDays, status] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ]) {
    time += idleDays * DAY;
    expect((await api.get('/sync')).status).toBe(status);
  }
});

test('an address that never signed in is forgotten once its link has expired', async () => {
  const email = anAddress();
  await send(email);
  time += 16 * MINUTE;
  await backend.runJob('deleteExpired');
  expect(JSON.stringify(await backend.database.contents())).not.toContain(email);
});
