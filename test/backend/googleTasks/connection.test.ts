import { afterAll, expect, test } from 'vitest';
import { HOUR } from '@foredue/core/time/units';
import { editOf, newSubmission } from '../../harness/changes';
import { startWithGoogleTasks } from '../../harness/googleTasks';

const { backend, aStudent, aPushingStudent, failOnce, skip, stop } = await startWithGoogleTasks();
afterAll(stop);

const grantsOf = ({ user }) =>
  backend.query('select * from google_grants where user_id = $1', [user.id]);

test('connecting picks the first list, leaves push off and stores the grant sealed', async () => {
  const student = await aStudent();
  expect((await student.connect()).status).toBe(204);
  expect(await student.link()).toMatchObject({ taskListTitle: 'My Tasks', pushEnabled: false });
  const [{ sealed_refresh_token: sealed }] = await grantsOf(student);
  const refreshToken = await backend.context.cipher.decrypt(sealed);
  expect(JSON.stringify([sealed, await student.pull(), backend.logLines])).not.toContain(
    refreshToken,
  );
});

test('every page of lists is offered, and no other list can be chosen', async () => {
  const student = await aPushingStudent();
  for (let index = 0; index < 1000; index++) student.account.addList(`List ${index}`);
  const { lists } = (await student.api.get('/google-tasks/lists')).data;
  expect(lists).toHaveLength(1002);
  expect(lists[1]).toEqual({ id: student.school.id, title: 'School' });
  expect((await student.choose({ taskListId: 'other' })).data.code).toBe('task_list_not_found');
});

test('consent without the tasks box ticked connects nothing', async () => {
  const student = await aStudent();
  const { status, data } = await student.connect({ tasks: false });
  expect([status, data.code]).toEqual([422, 'google_tasks_not_allowed']);
  expect((await student.choose({ pushEnabled: true })).data.code).toBe(
    'google_tasks_not_connected',
  );
  expect(await student.link()).toBeUndefined();
});

test.each([
  ['backendError', 'Google isn’t answering'],
  ['accessNotConfigured', 'isn’t letting Foredue use Tasks'],
])('%s while connecting is explained', async (fault, explanation) => {
  const student = await aStudent();
  failOnce('GET', fault);
  expect((await student.connect()).data.message).toContain(explanation);
  expect(await grantsOf(student)).toEqual([]);
});

test('revoked consent is reported, and connecting again catches up without doubles', async () => {
  const essay = newSubmission();
  const student = await aPushingStudent([essay]);
  backend.google.revoke(student.login);
  await student.push([editOf(essay, { title: 'Final essay' })]);
  await student.pushed();
  expect(await student.link()).toMatchObject({
    needsConsent: true,
    lastError: expect.stringContaining('Connect again'),
  });
  expect(await grantsOf(student)).toEqual([]);

  await student.connect();
  await student.pushed();
  expect(student.tasks()).toMatchObject([{ title: 'Final essay' }]);
  expect(await student.link()).toMatchObject({ needsConsent: false, lastError: null });
});

test('a list deleted in Google is reported, and the next one gets all open work', async () => {
  const essay = newSubmission();
  const student = await aPushingStudent([essay, newSubmission()]);
  student.account.lists.delete(student.myTasks.id);
  await student.push([editOf(essay, { title: 'Final essay' })]);
  await student.pushed();
  expect(await student.link()).toMatchObject({
    taskListId: null,
    lastError: expect.stringContaining('list was deleted'),
  });

  await student.choose({ taskListId: student.school.id });
  await student.pushed();
  expect(student.tasks(student.school)).toHaveLength(2);
  expect((await student.link()).lastError).toBeNull();
});

test('disconnecting forgets the grant and leaves the tasks, which a reconnection reuses', async () => {
  const essay = newSubmission();
  const student = await aPushingStudent([essay]);
  await student.api.delete('/google-tasks');
  await student.push([editOf(essay, { title: 'Final essay' })]);
  await backend.waitForDueJobs();
  expect((await student.link()).deleted).toBe(true);
  expect(await grantsOf(student)).toEqual([]);
  expect(student.tasks()).toMatchObject([{ title: 'Essay draft' }]);

  await student.connect();
  await student.choose({ pushEnabled: true });
  await student.pushed();
  expect(student.tasks()).toMatchObject([{ title: 'Final essay' }]);
});

test('another Google login gets tasks of its own, once push is switched on for it', async () => {
  const student = await aPushingStudent([newSubmission()]);
  const other = await aStudent();
  await student.connect({ login: other.login });
  expect((await student.link()).pushEnabled).toBe(false);
  await student.choose({ pushEnabled: true });
  await student.pushed();
  expect([student.tasks().length, other.tasks().length]).toEqual([1, 1]);
});

test('picking the wrong Google login once doubles no task', async () => {
  const student = await aPushingStudent([newSubmission()]);
  await student.connect({ login: (await aStudent()).login });
  await student.connect();
  await student.choose({ pushEnabled: true });
  await student.pushed();
  expect(student.tasks()).toHaveLength(1);
});

test('deleting the account forgets the grant and leaves the tasks', async () => {
  const student = await aPushingStudent([newSubmission()]);
  await student.api.delete('/account');
  expect(await grantsOf(student)).toEqual([]);
  expect(
    await backend.query('select from pushed_tasks where user_id = $1', [student.user.id]),
  ).toEqual([]);
  expect(student.tasks()).toHaveLength(1);
});

test('revoked consent is noticed within six hours, though nothing was edited', async () => {
  const student = await aPushingStudent([newSubmission()]);
  backend.google.revoke(student.login);
  skip(6 * HOUR);
  await backend.runJob('queueGooglePushes');
  await student.pushed();
  expect((await student.link()).needsConsent).toBe(true);
});
