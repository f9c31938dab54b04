import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { HOUR } from '@foredue/core/time/units';
import { sampleSchool } from '../../../dev/standins/school/sampleSchool';
import { startSchoolStandIn } from '../../../dev/standins/school/server';
import { startTestBackend } from '../../harness/backend';
import { aCourse, anAssignment, credentialsFor, inDays, resetSchool } from '../../harness/school';

let student, essay;
let hoursLater = 0;
const standIn = await startSchoolStandIn();
const options = {
  env: { TRUSTED_SCHOOL_HOSTS: standIn.host },
  now: () => Date.now() + hoursLater * HOUR,
};
const backend = await startTestBackend(options);
afterAll(() => Promise.all([backend.stop(), standIn.stop()]));

beforeEach(async () => {
  await backend.query('delete from feeds');
  essay = anAssignment({ name: 'Essay, notes & plan' });
  resetSchool(standIn, aCourse([essay, anAssignment({ id: '43', dueAt: inDays(90) })]));
  student = await backend.signIn();
});

const add = (url = standIn.feedUrl('moodle')) => student.api.post('/feeds', { url });
const syncByToken = (token?) => student.api.post('/canvas/sync', credentialsFor(standIn, token));

async function wait(hours, backends = [backend]) {
  hoursLater += hours;
  await Promise.all(backends.map(({ runJob }) => runJob('queueDueFeeds')));
}

test.each([
  ['canvas', 'canvas', 'ENG 101'],
  ['moodle', 'calendar', 'ENG 101'],
  ['brightspace', 'calendar', 'English'],
  ['blackboard', 'calendar', null],
])('a %s feed gives its deadlines in the window, once', async (platform, source, subject) => {
  const url = standIn.feedUrl(platform);
  expect((await add(url)).data).toEqual({ added: 1, updated: 0, summary: '1 added' });
  expect((await add(url.replace('http', 'webcal'))).data.summary).toBe('Nothing new');

  expect(await student.records()).toMatchObject([
    { title: essay.name, dueAt: essay.dueAt, source, subject },
  ]);
  expect(await student.records('calendarFeed')).toMatchObject([{ host: standIn.host }]);
});

test.each([
  ['token', [syncByToken, () => add(standIn.feedUrl('canvas'))]],
  ['feed', [() => add(standIn.feedUrl('canvas')), syncByToken]],
])('work seen first by %s and then by both has the token’s values', async (_first, steps) => {
  Object.assign(standIn.school, sampleSchool());
  for (const step of steps) await step();
  const valuesOf = async (device) =>
    (await device.records())
      .map(({ id, title, dueAt, subject, status }) => [id, title, dueAt, subject, status])
      .sort();
  const byBoth = await valuesOf(student);

  student = await backend.signIn();
  await syncByToken();
  expect(byBoth).toEqual(await valuesOf(student));
});

test('the feed takes over when the token expires', async () => {
  await syncByToken();
  essay.dueAt = inDays(12);
  expect((await add(standIn.feedUrl('canvas'))).data.updated).toBe(0);

  await syncByToken('revoked');
  await wait(6);
  expect(await student.records()).toMatchObject([{ dueAt: essay.dueAt, subject: 'English' }]);
});

test.each(['canvas', 'moodle', 'brightspace', 'blackboard'])(
  'a %s address with a wrong secret is refused, and changes nothing',
  async (platform) => {
    const url = standIn.feedUrl(platform);
    standIn.school.feedSecret = 'another';
    expect(await add(url)).toMatchObject({ status: 422, data: { code: 'not_a_calendar' } });
    expect((await student.pull()).changes).toEqual([]);
  },
);

test('a server that is not listed as a school is not read', async () => {
  expect((await add(`${backend.url}/health`)).data.code).toBe('address_not_allowed');
});

test('two backends read a feed once every six hours', async () => {
  const second = await startTestBackend({ ...options, database: backend.database });
  onTestFinished(() => second.stop());
  await add();
  essay.dueAt = inDays(12);

  await wait(5, [backend, second]);
  expect(standIn.requests).toHaveLength(1);
  await wait(1, [backend, second]);
  expect(standIn.requests).toHaveLength(2);
  expect(await student.records()).toMatchObject([{ dueAt: essay.dueAt }]);
});

test('a feed that turns into a sign-in page says so, keeps its work, and recovers', async () => {
  await add();
  const { cursor } = await student.pull();
  standIn.school.fault = 'signInPage';
  await wait(6);
  expect((await student.pull(cursor)).changes).toMatchObject([
    { entity: 'calendarFeed', payload: { lastError: expect.stringContaining('sign-in page') } },
  ]);

  delete standIn.school.fault;
  await wait(6);
  expect(await student.records('calendarFeed')).toMatchObject([{ lastError: null }]);
});

test('the address is kept encrypted, for its owner only, until the feed is removed', async () => {
  await add();
  const [{ id }] = await student.records('calendarFeed');
  const stored = [await backend.query('table feeds'), await student.pull(), backend.logLines];
  expect(JSON.stringify(stored)).not.toContain(standIn.school.feedSecret);

  const stranger = await backend.signIn();
  expect((await stranger.api.post(`/feeds/${id}/sync`, {})).status).toBe(404);
  await stranger.api.delete(`/feeds/${id}`);
  expect((await student.api.post(`/feeds/${id}/sync`, {})).status).toBe(200);

  await student.api.delete(`/feeds/${id}`);
  expect(await backend.query('table feeds')).toEqual([]);
  expect(await student.records()).toMatchObject([{ deleted: false }]);
});

test('deleting the account forgets its feeds', async () => {
  await add();
  await student.api.delete('/account');
  expect(await backend.query('table feeds')).toEqual([]);
});

test('an eleventh feed is refused', async () => {
  const codes = [];
  for (let count = 1; count <= 11; count++) {
    standIn.school.feedSecret = `secret${count}`;
    codes.push((await add()).data.code);
  }
  expect(codes).toEqual([...Array(10).fill(undefined), 'too_many_feeds']);
  expect(await backend.query('table feeds')).toHaveLength(10);
});
