import { afterAll, expect, test } from 'vitest';
import { createCanvasClient } from '@foredue/backend/providers/canvas/client';
import { CANVAS_LIMITS } from '@foredue/backend/providers/canvas/session';
import { createSchoolFetcher } from '@foredue/backend/providers/school/fetcher';
import { startSchoolStandIn } from '../../../dev/standins/school/server';
import {
  aCourse,
  anAssignment,
  credentialsFor,
  inDays,
  manyAssignments,
  resetSchool,
} from '../../harness/school';

const standIn = await startSchoolStandIn();
afterAll(() => standIn.stop());

function read({ timeoutMs, ...limits } = {}) {
  const canvas = createCanvasClient(createSchoolFetcher([standIn.host], timeoutMs), {
    ...CANVAS_LIMITS,
    throttleWaitsMs: [1, 1, 1],
    ...limits,
  });
  return canvas.read(credentialsFor(standIn), Date.now());
}

test('14 courses in pages of 10, and 205 assignments in one of them, are all read', async () => {
  const courses = Array.from({ length: 14 }, (_, index) =>
    aCourse(manyAssignments(index === 13 ? 205 : 1, 1000 * (index + 1)), { id: String(index + 1) }),
  );
  resetSchool(standIn, ...courses);
  standIn.school.maxPerPage = 10;

  expect(new Set((await read()).work.map(({ key }) => key)).size).toBe(13 + 205);
});

test('only the current courses that the user studies are read, and a forbidden one is counted', async () => {
  resetSchool(
    standIn,
    aCourse(manyAssignments(1, 1), { id: '1', access: 'restrictedByDate' }),
    aCourse(manyAssignments(1, 2), { id: '2', access: 'forbidden' }),
    aCourse(manyAssignments(1, 3), { id: '3', access: 'concluded' }),
    aCourse(manyAssignments(1, 4), { id: '4', role: 'ta' }),
    aCourse([anAssignment()]),
  );
  expect(await read()).toMatchObject({ work: [{ title: 'Essay draft' }], unreadable: 1 });
});

test('ids too large for a number stay apart', async () => {
  const ids = ['90071992547409930', '90071992547409931'];
  resetSchool(standIn, aCourse(ids.map((id) => anAssignment({ id }))));
  expect((await read()).work.map(({ key }) => key)).toEqual(ids);
});

test('a discussion’s checkpoints have the student’s own dates and progress', async () => {
  const [topic, replies] = [
    { tag: 'reply_to_topic', dueAt: inDays(2), handIn: { submittedAt: inDays(-1) } },
    { tag: 'reply_to_entry', dueAt: inDays(4), ownDueAt: inDays(9) },
  ];
  resetSchool(
    standIn,
    aCourse([anAssignment({ name: 'Poems', dueAt: null, checkpoints: [topic, replies] })]),
  );

  expect((await read()).work).toMatchObject([
    { title: 'Poems (first post)', dueAt: topic.dueAt, progress: { done: true } },
    { title: 'Poems (replies)', dueAt: replies.ownDueAt, progress: { done: false } },
  ]);
});

test.each([
  [true, { submittedAt: inDays(-1) }],
  [true, { excused: true }],
  [false, { graded: true }],
  [false, { submittedAt: inDays(-1), redoRequested: true }],
])('work is done: %s, for %j', async (done, handIn) => {
  resetSchool(standIn, aCourse([anAssignment({ handIn })]));
  expect((await read()).work).toMatchObject([{ progress: { done } }]);
});

test('a throttled request is tried again, but not for ever', async () => {
  resetSchool(standIn, aCourse([anAssignment()]));
  standIn.school.throttleNext = 3;
  expect((await read()).work).toHaveLength(1);

  standIn.school.throttleNext = 4;
  await expect(read()).rejects.toThrow('Canvas is busy');
});

test('a Canvas that never answers, or is slow over the whole visit, is given up on', async () => {
  resetSchool(standIn, aCourse([anAssignment()]));
  standIn.school.throttleNext = 1;
  await expect(read({ totalMs: 10, throttleWaitsMs: [50] })).rejects.toThrow('too slow');

  standIn.school.fault = 'silent';
  await expect(read({ timeoutMs: 100 })).rejects.toThrow('took too long');
});

test('more assignments than the limit are refused', async () => {
  resetSchool(standIn, aCourse(manyAssignments(30)));
  await expect(read({ items: 20 })).rejects.toMatchObject({ code: 'too_much_data' });
});
