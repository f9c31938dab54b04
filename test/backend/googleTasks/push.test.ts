import { afterAll, expect, test } from 'vitest';
import { HOUR, SECOND } from '@foredue/core/time/units';
import { deletionOf, editOf, newSubmission } from '../../harness/changes';
import { startWithGoogleTasks } from '../../harness/googleTasks';

const { backend, tasks, aStudent, aPushingStudent, skip, stop } = await startWithGoogleTasks();
afterAll(stop);

async function change(student, changes, timeZone?) {
  await student.push(changes, timeZone);
  await student.pushed();
}

test('a task follows its submission from creation to deletion', async () => {
  const student = await aPushingStudent();
  const essay = newSubmission({ dueAt: '2027-01-20', notes: 'Two pages <b>' });
  await change(student, [essay]);
  const [task] = student.tasks();
  expect(task).toMatchObject({
    title: 'Essay draft',
    notes: 'Two pages <b>',
    due: '2027-01-20T00:00:00.000Z',
    status: 'needsAction',
  });
  expect(await student.records()).toMatchObject([
    { googleTaskId: task.id, updatedAt: essay.payload.updatedAt },
  ]);
  expect(await student.link()).toMatchObject({ lastResult: '1 task added', lastError: null });

  await change(student, [editOf(essay, { title: '作文', dueAt: null, notes: null })]);
  expect(task).toMatchObject({ title: '作文', due: undefined, notes: undefined });
  await change(student, [editOf(essay, { status: 'done' })]);
  expect(task.status).toBe('completed');
  await change(student, [editOf(essay, { status: 'open' })]);
  expect(task.status).toBe('needsAction');
  await change(student, [deletionOf(essay)]);
  expect(student.tasks()).toEqual([]);
  await change(student, [editOf(essay, { deleted: false })]);
  expect(student.tasks()).toMatchObject([{ title: '作文' }]);
  expect(tasks.calls).toEqual(['POST', 'PATCH', 'PATCH', 'PATCH', 'DELETE', 'POST']);
});

test.each([
  ['America/Los_Angeles', '2027-01-21T07:59:00.000Z'],
  ['Asia/Tokyo', '2027-01-19T23:00:00.000Z'],
])('the date sent is the student’s own in %s', async (zone, dueAt) => {
  const student = await aPushingStudent([newSubmission({ dueAt })], zone);
  expect(student.tasks()).toMatchObject([{ due: '2027-01-20T00:00:00.000Z' }]);
});

test('nothing is sent while push is off, and switching it on sends the open work', async () => {
  const student = await aStudent();
  await student.connect();
  const gone = newSubmission({ title: 'Gone' });
  await student.push([newSubmission(), newSubmission({ status: 'done' }), gone, deletionOf(gone)]);
  await backend.waitForDueJobs();
  expect(student.tasks()).toEqual([]);

  await student.choose({ taskListId: student.school.id, pushEnabled: true });
  await student.pushed();
  expect(student.tasks(student.school)).toMatchObject([{ title: 'Essay draft' }]);
});

test('an edit that does not show in the task costs no call', async () => {
  const essay = newSubmission({ dueAt: '2027-01-20T09:00:00.000Z' });
  const student = await aPushingStudent([essay]);
  await change(student, [editOf(essay, { subject: 'English', dueAt: '2027-01-20T15:00:00.000Z' })]);
  expect(tasks.calls).toEqual([]);
});

test('a new title does not reopen a task that was ticked in Google', async () => {
  const essay = newSubmission();
  const student = await aPushingStudent([essay]);
  student.account.patch(student.myTasks.id, student.tasks()[0].id, { status: 'completed' });
  await change(student, [editOf(essay, { title: 'Final essay' })]);
  expect(student.tasks()).toMatchObject([{ title: 'Final essay', status: 'completed' }]);
});

test('a task deleted in Google returns when its open submission is edited', async () => {
  const [essay, poster, quiz] = ['Essay', 'Poster', 'Quiz'].map((title) =>
    newSubmission({ title }),
  );
  const student = await aPushingStudent([essay, poster, quiz]);
  const ids = student.tasks().map(({ id }) => id);
  for (const id of ids) student.account.delete(student.myTasks.id, id);
  student.myTasks.tasks.delete(ids[1]);

  const notes = 'Bring it';
  await change(student, [
    editOf(essay, { notes }),
    editOf(poster, { notes }),
    editOf(quiz, { status: 'done' }),
  ]);
  expect(student.tasks()).toMatchObject([
    { title: 'Essay', notes },
    { title: 'Poster', notes },
  ]);
});

test('choosing another list moves the open tasks, and leaves the finished ones', async () => {
  const quiz = newSubmission({ title: 'Quiz' });
  const student = await aPushingStudent([newSubmission(), quiz]);
  await change(student, [editOf(quiz, { status: 'done' })]);
  await student.choose({ taskListId: student.school.id });
  await student.pushed();
  expect(student.tasks()).toMatchObject([{ title: 'Quiz' }]);
  expect(student.tasks(student.school)).toMatchObject([{ title: 'Essay draft' }]);
  expect(await student.link()).toMatchObject({
    taskListTitle: 'School',
    lastResult: '1 task moved',
  });
});

test('the push six hours later redates tasks for a new time zone, and calls for no others', async () => {
  const dueAts = ['2027-01-19T23:00:00.000Z', '2027-01-25'];
  const student = await aPushingStudent(dueAts.map((dueAt) => newSubmission({ dueAt })));
  await student.push([], 'Asia/Tokyo');

  skip(5 * HOUR);
  await backend.runJob('queueGooglePushes');
  expect(tasks.calls).toEqual([]);
  skip(HOUR);
  await backend.runJob('queueGooglePushes');
  await student.pushed();
  expect(tasks.calls).toEqual(['PATCH']);
  expect(student.tasks()[0].due).toBe('2027-01-20T00:00:00.000Z');
});

test('a long push goes in rounds, and is counted as one', async () => {
  tasks.fault = () => skip(2 * SECOND);
  const student = await aPushingStudent(Array.from({ length: 7 }, () => newSubmission()));
  tasks.fault = () => undefined;
  expect(student.tasks()).toHaveLength(7);
  expect(await student.link()).toMatchObject({ lastResult: '7 tasks added' });
});
