import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR, MINUTE } from '@foredue/core/time/units';
import { startTestBackend } from '../../harness/backend';
import { deletionOf, editOf, newSubmission } from '../../harness/changes';
import { startWithGoogleTasks } from '../../harness/googleTasks';

const { backend, tasks, options, aPushingStudent, failOnce, skip, stop } =
  await startWithGoogleTasks();
afterEach(() => void (tasks.fault = () => undefined));
afterAll(stop);

const until = (check) => vi.waitUntil(check, { timeout: 30_000 });

describe('Google acts, and its reply is lost', () => {
  test('a new task is not doubled, nor taken for its twin, among pages of others', async () => {
    const twin = () => newSubmission({ notes: 'Two pages\n', dueAt: '2027-01-20' });
    const student = await aPushingStudent([twin()]);
    tasks.fault = (method) => {
      if (tasks.calls.length === 1) return 'lostReply';
      if (method === 'GET' && tasks.calls.length === 2) {
        for (let n = 0; n < 150; n++)
          student.account.insert(student.myTasks.id, { title: 'Chore' });
      }
    };
    await student.push([twin()]);
    await student.pushed();
    const essays = student.tasks().filter(({ title }) => title === 'Essay draft');
    expect((await student.records()).map((record) => record.googleTaskId)).toEqual(
      essays.map(({ id }) => id),
    );
    expect(tasks.calls).toEqual(['POST', 'GET', 'GET']);
  });

  test('a new task is removed if its submission was deleted meanwhile', async () => {
    const student = await aPushingStudent();
    const essay = newSubmission();
    failOnce('POST', 'lostReply');
    await student.push([essay]);
    await until(() => student.tasks().length === 1);
    await student.push([deletionOf(essay)]);
    await student.pushed();
    expect(student.tasks()).toEqual([]);
  });

  test.each([
    ['PATCH', { title: 'Oops' }, { title: 'Essay draft' }],
    ['DELETE', { deleted: true }, { deleted: false }],
  ])('a %s that the student then undoes is undone in Google', async (method, edit, undo) => {
    const essay = newSubmission();
    const student = await aPushingStudent([essay]);
    failOnce(method, 'lostReply');
    await student.push([editOf(essay, edit)]);
    await until(() => tasks.calls.includes(method));
    await student.push([editOf(essay, undo)]);
    await student.pushed();
    expect(student.tasks()).toMatchObject([{ title: 'Essay draft' }]);
  });

  test('a moved task is not doubled', async () => {
    const student = await aPushingStudent([newSubmission()]);
    failOnce('POST', 'lostReply');
    await student.choose({ taskListId: student.school.id });
    await student.pushed();
    expect([student.tasks().length, student.tasks(student.school).length]).toEqual([0, 1]);
  });
});

test('while Google hangs, syncs are answered and other students’ tasks go out', async () => {
  const [student, other] = [await aPushingStudent(), await aPushingStudent()];
  failOnce('POST', 'noReply');
  await student.push([newSubmission()]);
  await until(() => student.tasks().length === 1);

  expect((await student.push([newSubmission({ title: 'Poster' })])).status).toBe(200);
  await other.push([newSubmission()]);
  await until(() => other.tasks().length === 1);
  expect(student.tasks()).toHaveLength(1);

  await student.pushed();
  expect(student.tasks()).toMatchObject([{ title: 'Essay draft' }, { title: 'Poster' }]);
});

test('one task that Google turns down does not hold up the rest', async () => {
  const student = await aPushingStudent();
  failOnce('POST', 'invalid');
  await student.push([newSubmission(), newSubmission({ title: 'Poster' })]);
  await student.pushed();
  expect(student.tasks()).toMatchObject([{ title: 'Poster' }, { title: 'Essay draft' }]);
});

test('two backends on one database send each change once, scheduled or not', async () => {
  const second = await startTestBackend({ ...options, database: backend.database });
  onTestFinished(second.stop);
  const student = await aPushingStudent();
  const dueAt = '2027-01-19T23:00:00.000Z';
  const devices = [student, second.device(student)];
  for (let n = 0; n < 40; n++)
    await devices[n % 2].push([newSubmission({ title: `Sheet ${n}`, dueAt })]);
  await student.pushed();
  expect(new Set(student.tasks().map(({ title }) => title)).size).toBe(40);
  expect(tasks.calls.splice(0)).toEqual(Array(40).fill('POST'));

  await student.push([], 'Asia/Tokyo');
  skip(6 * HOUR);
  await Promise.all([backend, second].map(({ runJob }) => runJob('queueGooglePushes')));
  await student.pushed();
  expect(tasks.calls).toEqual(Array(40).fill('PATCH'));
});

test.each([
  ['dailyLimitExceeded', 'Google is limiting'],
  ['rateLimitExceeded', 'Google is limiting'],
  ['backendError', 'Google isn’t answering'],
])('%s is reported only if it lasts, and the push then catches up', async (fault, explanation) => {
  const student = await aPushingStudent();
  tasks.fault = () => fault;
  await student.push([newSubmission(), newSubmission()]);
  await until(() => tasks.calls.length > 0);
  await backend.waitForDueJobs();
  expect((await student.link()).lastError).toBeNull();

  skip(10 * MINUTE);
  await backend.runJob('queueGooglePushes');
  expect(await until(async () => (await student.link()).lastError)).toContain(explanation);

  tasks.fault = () => undefined;
  skip(15 * MINUTE);
  await backend.runJob('queueGooglePushes');
  await student.pushed();
  expect(student.tasks()).toHaveLength(2);
  expect(await student.link()).toMatchObject({ lastError: null, lastResult: '2 tasks added' });
});
