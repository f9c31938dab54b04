import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startInbox } from '../../../dev/standins/inbox';
import { apiClient, deviceOf } from '../../harness/apiClient';
import { buildBackend, startBackendProcess } from '../../harness/backendProcess';
import { editOf, newSubmission } from '../../harness/changes';
import { createTestDatabase } from '../../harness/database';
import { testEnvironment } from '../../harness/environment';
import { signInByMail } from '../../harness/signIn';

buildBackend();
const inbox = await startInbox();
afterAll(inbox.stop);

let database;
beforeEach(async ({ onTestFinished: afterTest }) => {
  database = await createTestDatabase();
  afterTest(database.drop);
});

const eventually = (attempt) => vi.waitFor(attempt, { timeout: 30_000, interval: 20 });
const batchOf = (length) => Array.from({ length }, () => newSubmission());
const idsOf = (changes) => changes.map(({ entityId }) => entityId).sort();

const pushUntilAcknowledged = (device, changes) =>
  eventually(async () => expect((await device.push(changes)).data).toEqual({ rejected: [] }));

async function startServer(env?) {
  const server = await startBackendProcess({ ...(await testEnvironment(database, inbox)), ...env });
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, deviceFor: (signedIn) => deviceOf({ baseURL: server.url }, signedIn) };
}

/** Sends a batch, and stalls its write half-way through the rows until `release` is called. */
async function stallMidBatch(device, batch) {
  const blocker = new Client(database.url);
  await blocker.connect();
  await blocker.query(`begin; insert into records (user_id, id, entity, revision, deleted, record, stamps, change_ids)
    values ('${device.user.id}', '${batch[250].entityId}', 'submission', 0, false, '{}', '{}', '[]')`);

  const reply = device.push(batch).catch(() => 'no reply');
  const [{ pid }] = await eventually(async () => {
    const stalled = await database.query(`select pid from pg_stat_activity
      where datname = current_database() and wait_event = 'transactionid' and query ~ 'into records'`);
    expect(stalled).toHaveLength(1);
    return stalled;
  });
  return { reply, connection: pid, release: () => blocker.end() };
}

test('a backend killed in mid-batch stores each change once after the retry', async () => {
  const doomed = await startServer();
  const phone = await signInByMail(doomed.url, inbox);
  const [acknowledged, inFlight] = [batchOf(20), batchOf(500)];
  await pushUntilAcknowledged(phone, acknowledged);

  const { reply, release } = await stallMidBatch(phone, inFlight);
  await doomed.stop('SIGKILL');
  await release();
  expect(await reply).toBe('no reply');

  const returned = (await startServer()).deviceFor(phone);
  expect([20, 520]).toContain((await returned.records()).length);
  await pushUntilAcknowledged(returned, inFlight);
  const { changes, cursor } = await returned.pull();
  expect([idsOf(changes), cursor]).toEqual([idsOf([...acknowledged, ...inFlight]), 520]);
});

test('a connection cut in mid-batch stores none of it, and says so', async () => {
  const phone = await signInByMail((await startServer()).url, inbox);
  const batch = batchOf(500);
  const { reply, connection, release } = await stallMidBatch(phone, batch);
  await database.query(`select pg_terminate_backend(${connection})`);

  expect(await reply).toMatchObject({ status: 500, data: { code: 'server_error' } });
  await release();
  expect(await phone.records()).toEqual([]);
  await pushUntilAcknowledged(phone, batch);
  expect(await phone.records()).toHaveLength(500);
});

test('the backend outlives a database outage, and its jobs run again', async () => {
  const server = await startServer();
  const phone = await signInByMail(server.url, inbox);
  const health = async () => (await apiClient({ baseURL: server.url }).get('/health')).status;
  const batches = Array.from({ length: 12 }, () => batchOf(200));

  const uploads = Promise.all(batches.map((batch) => pushUntilAcknowledged(phone, batch)));
  await database.duringOutage(() => eventually(async () => expect(await health()).toBe(503)));
  await uploads;

  const { changes, cursor } = await phone.pull();
  expect([idsOf(changes), cursor, await health()]).toEqual([idsOf(batches.flat()), 2400, 200]);
  await database.query(`select graphile_worker.add_job('deleteExpired')`);
  await eventually(async () =>
    expect(
      await database.query(
        `select from graphile_worker.jobs where task_identifier = 'deleteExpired'`,
      ),
    ).toEqual([]),
  );
});

test('jobs carry on after the database goes away in the middle of one', async () => {
  await startServer();
  const addJob = () => database.query(`select (graphile_worker.add_job('deleteExpired')).id`);
  const jobsWhere = (condition) =>
    database.query(`select from graphile_worker.jobs where ${condition}`);
  const blocker = new Client(database.url).on('error', () => undefined);
  await blocker.connect();
  await blocker.query('begin; lock table sign_in_links');
  const [stalled] = await addJob();
  await eventually(async () =>
    expect(await jobsWhere(`id = ${stalled.id} and attempts = 1`)).toHaveLength(1),
  );

  await database.duringOutage(() => setTimeout(500));

  const [next] = await addJob();
  await eventually(async () => expect(await jobsWhere(`id = ${next.id}`)).toEqual([]));
});

test('a backend told to stop finishes the batch in hand first', async () => {
  const server = await startServer();
  const phone = await signInByMail(server.url, inbox);
  const { reply, release } = await stallMidBatch(phone, batchOf(500));

  const exitCode = server.stop();
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
  await release();
  expect([(await reply).data, await exitCode]).toEqual([{ rejected: [] }, 0]);
});

test('two backends start together, and a reader misses none of their racing writes', async () => {
  const servers = await Promise.all([startServer(), startServer()]);
  const students = await Promise.all([1, 2, 3].map(() => signInByMail(servers[0].url, inbox)));

  async function race(student) {
    const devices = servers.map((server) => server.deviceFor(student));
    const essays = batchOf(30);
    await devices[0].push(essays);
    const edits = [{ notes: 'p. 12' }, { status: 'done' }, { subject: 'Art' }, { title: 'Final' }];
    let writersLeft = edits.length;
    const writers = edits.map(async (fields, index) => {
      for (const essay of essays) await devices[index % 2].push([editOf(essay, fields)]);
      writersLeft--;
    });

    const seen = new Map();
    for (let cursor = 0, isLast = false; !isLast;) {
      isLast = writersLeft === 0;
      const pulled = await devices[cursor % 2].pull(cursor);
      for (const { entityId, payload } of pulled.changes) seen.set(entityId, payload);
      cursor = pulled.cursor;
    }
    await Promise.all(writers);
    expect([...seen.values()]).toMatchObject(essays.map(() => Object.assign({}, ...edits)));
  }
  await Promise.all(students.map(race));
});

test('the costliest bodies that fit the limit are refused within a 256 MB heap', async () => {
  const server = await startServer({ NODE_OPTIONS: '--max-old-space-size=256' });
  const phone = await signInByMail(server.url, inbox);
  const timetable = { ...newSubmission({ periods: '@' }), entity: 'timetableConfig' };
  const around = (value) => JSON.stringify({ changes: [timetable] }).replace('"@"', value);

  for (const value of [
    `[${'{},'.repeat(2_700_000)}{}]`,
    `[${'0,'.repeat(4_000_000)}0]`,
    '['.repeat(4_000_000) + ']'.repeat(4_000_000),
  ]) {
    const { data } = await phone.api.post('/sync', Buffer.from(around(value)));
    expect(data.code ?? data.rejected[0].code).toMatch(/^invalid_/);
  }
  await pushUntilAcknowledged(phone, batchOf(1));
});

test('a backend with a wrong setting says which, and does not start', async () => {
  await expect(startServer({ ENCRYPTION_KEY: 'secret' })).rejects.toThrow(
    'ENCRYPTION_KEY must be 64 hex digits',
  );
});
