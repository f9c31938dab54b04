import { afterAll, expect, test } from 'vitest';
import { GOOGLE_TASKS_SCOPE } from '@foredue/core/api/googleTasks';
import { startGoogleTasks } from '../../../dev/standins/googleTasks/server';
import { startGoogle } from '../../../dev/standins/oauth/google';
import { CANVAS_TOKENS } from '../../../dev/standins/school/sampleSchool';
import { startSchoolStandIn } from '../../../dev/standins/school/server';
import { startTestBackend } from '../../harness/backend';
import { deletionOf, newSubmission } from '../../harness/changes';

const [google, school] = await Promise.all([startGoogle(), startSchoolStandIn()]);
const tasks = await startGoogleTasks(google);
const backend = await startTestBackend({
  google,
  endpoints: { googleTasks: tasks.endpoint },
  env: { TRUSTED_SCHOOL_HOSTS: school.host },
});
afterAll(async () => {
  for (const server of [backend, tasks, school, google]) await server.stop();
});

const canvas = { baseUrl: school.url, token: CANVAS_TOKENS.valid };
const feed = { url: school.feedUrl('moodle') };
const tasksConsent = (login) =>
  backend.consent('google', {
    login,
    scope: GOOGLE_TASKS_SCOPE,
    access_type: 'offline',
    prompt: 'consent',
  });

async function accountUsingEverything() {
  const device = await backend.signIn();
  const diary = newSubmission({ title: 'Private diary' });
  const replies = [
    await device.api.post('/canvas/sync', canvas),
    await device.api.post('/feeds', feed),
    await device.api.post('/google-tasks', await tasksConsent('1001')),
    await device.api.patch('/google-tasks', { pushEnabled: true }),
    await device.api.put('/calendar/address'),
    await device.push([diary]),
  ];
  expect(replies.filter(({ status }) => status >= 300).map(({ data }) => data)).toEqual([]);
  await backend.drainJobQueue();
  return { ...device, diary };
}

async function rowsMentioning({ id, email }) {
  const tables = Object.entries(await backend.database.contents()).map(([table, rows]) => [
    table,
    rows
      .map((row) => JSON.stringify(row))
      .filter((row) => row.includes(id) || row.includes(email))
      .sort(),
  ]);
  return Object.fromEntries(tables.filter(([, rows]) => rows.length > 0));
}

const owner = await accountUsingEverything();
const [{ id: feedId }] = await owner.records('calendarFeed');

/** What another student sends to each route, using all that they could know of the owner's. */
const ATTEMPTS = {
  'GET /sync': undefined,
  'GET /google-tasks/lists': undefined,
  'GET /calendar/address': undefined,
  'POST /sync': {
    changes: [
      { ...owner.diary, payload: { ...newSubmission().payload, userId: owner.user.id } },
      ...(await owner.pull()).changes.map((record) => deletionOf(record)),
    ],
    timeZone: 'Asia/Tokyo',
  },
  'PATCH /google-tasks': { pushEnabled: false },
  'POST /google-tasks': await tasksConsent('1002'),
  'DELETE /google-tasks': undefined,
  'PUT /calendar/address': undefined,
  'DELETE /calendar/address': undefined,
  'POST /feeds/{id}/sync': undefined,
  'DELETE /feeds/{id}': undefined,
  'POST /feeds': feed,
  'POST /canvas/test': canvas,
  'POST /canvas/sync': canvas,
  'DELETE /canvas': undefined,
  'POST /auth/sign-out': undefined,
  'DELETE /account': undefined,
};

test('every route that takes a session is tried below', async () => {
  const { paths } = (await backend.api.get('/openapi.json')).data;
  const guarded = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { security }]) =>
      security.length > 0 ? `${method.toUpperCase()} ${path}` : [],
    ),
  );
  expect(Object.keys(ATTEMPTS).sort()).toEqual(guarded.sort());
});

test.each(Object.entries(ATTEMPTS))(
  '%s neither shows nor changes another account',
  async (route, data) => {
    const [method, path] = route.split(' ');
    const request = { method, url: path.replace('{id}', feedId), data };
    const { url: calendarAddress } = (await owner.api.get('/calendar/address')).data;
    const before = await rowsMentioning(owner.user);

    expect((await backend.api.request(request)).status).toBe(401);
    const reply = await (await backend.signIn()).api.request(request);
    await backend.drainJobQueue();

    expect([200, 204, 404, 422]).toContain(reply.status);
    for (const secret of [
      'Private diary',
      calendarAddress,
      ...tasks.account('1001').lists.keys(),
    ]) {
      expect(JSON.stringify(reply.data)).not.toContain(secret);
    }
    expect(await rowsMentioning(owner.user)).toEqual(before);
  },
);

test('the same change and record ids make a separate record in another account', async () => {
  const other = await backend.signIn();
  await other.push([ATTEMPTS['POST /sync'].changes[0]]);
  expect(await other.records()).toMatchObject([{ id: owner.diary.entityId, title: 'Essay draft' }]);
});

test('deleting an account leaves only its marker, even with uploads under way', async () => {
  const leaver = await accountUsingEverything();
  await backend.api.post('/auth/email/send', { email: leaver.user.email });
  const ownersRows = await rowsMentioning(owner.user);

  const upload = () => leaver.push([newSubmission()]);
  const replies = await Promise.all([upload(), leaver.api.delete('/account'), upload(), upload()]);
  await backend.drainJobQueue();

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  const left = await rowsMentioning(leaver.user);
  expect(Object.keys(left)).toEqual(['public.deletion_markers']);
  expect(JSON.stringify(left)).not.toContain(leaver.user.email);
  expect(await rowsMentioning(owner.user)).toEqual(ownersRows);
});
