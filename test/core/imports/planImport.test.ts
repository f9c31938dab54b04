import { describe, expect, test } from 'vitest';
import { isSyncDue } from '@foredue/core/canvas/link';
import { mapCourse } from '@foredue/core/imports/courses';
import { planImport } from '@foredue/core/imports/planImport';
import { withDefaults } from '@foredue/core/records/defaults';
import { clockAt } from '../../fixtures/clock';
import { aRecord } from '../../fixtures/records';

const clock = clockAt('2027-01-11 09:00', 'America/Los_Angeles');
const AT_23_59 = '2027-01-21T07:59:59.000Z';

const essay = (fields = {}) => ({
  key: '42',
  title: 'Essay',
  dueAt: AT_23_59,
  url: null,
  course: { key: '7', name: 'English' },
  ...fields,
});
const reading = (via, work, host = 'school.example') => ({
  source: 'canvas',
  via,
  hosts: [host],
  work,
  unreadable: 0,
});
const aLink = (fields = {}) =>
  aRecord('canvasLink', {
    baseUrl: 'https://school.example',
    lastSyncAt: '2027-01-11T12:00:00.000Z',
    ...fields,
  });

const plan = (found, known = {}) =>
  planImport(found, { submissions: [], courses: [], setByStudent: () => false, ...known }, clock);

function imported(found) {
  const created = (entity) =>
    plan(found)
      .edits.filter((edit) => edit.entity === entity && edit.stamp)
      .map(({ id, fields }) => withDefaults(entity, id, fields));
  return { submissions: created('submission'), courses: created('course') };
}

test.each([
  [null, 1],
  ['2027-01-10', 0],
  ['2027-01-11', 1],
  ['2027-01-11T16:59:00.000Z', 0],
  ['2027-01-11T17:01:00.000Z', 1],
  ['2027-03-12', 1],
  ['2027-03-13T07:59:00.000Z', 1],
  ['2027-03-13T08:00:00.000Z', 0],
  ['2027-03-13', 0],
])('of work due %s, the 60-day window adds %i', (dueAt, added) => {
  expect(plan(reading('token', [essay({ dueAt })])).added).toHaveLength(added);
});

test('work listed twice is added once', () => {
  expect(plan(reading('calendar', [essay(), essay()])).added).toHaveLength(1);
});

describe('a feed beside the token', () => {
  const known = imported(reading('token', [essay()]));
  const moved = reading('calendar', [essay({ dueAt: '2027-01-25' })]);

  test('changes nothing while the link works, but adds what is new', () => {
    const found = { ...moved, work: [...moved.work, essay({ key: '43' })] };
    expect(plan(found, { ...known, canvasLink: aLink() })).toMatchObject({
      added: [{ externalId: 'school.example/43' }],
      updated: [],
    });
  });

  test.each([
    ['has failed', { lastError: 'Token invalid' }],
    ['was disconnected', { deleted: true }],
    ['has been silent for days', { lastSyncAt: '2027-01-05T12:00:00.000Z' }],
    ['is to another school', { baseUrl: 'https://other.example' }],
  ])('takes over when the link %s', (_state, fields) => {
    expect(plan(moved, { ...known, canvasLink: aLink(fields) }).edits).toMatchObject([
      { fields: { dueAt: '2027-01-25' } },
    ]);
  });

  test('never trades 23:59 for a bare date, or a course’s name for its code', () => {
    const vaguer = essay({ dueAt: '2027-01-20', course: { key: '7', name: 'ENG 101' } });
    expect(plan(reading('calendar', [vaguer]), known).edits).toEqual([]);
  });

  test('is recognised under the school’s other host', () => {
    expect(plan(reading('calendar', [essay()], 'school.instructure.com'), known).edits).toEqual([]);
  });

  test('of another school keeps its own assignment 42', () => {
    const other = reading('calendar', [essay({ title: 'Lab' })], 'other.example');
    expect(plan(other, known)).toMatchObject({
      added: [{ externalId: 'other.example/42' }],
      updated: [],
    });
  });
});

test('mapping a course moves its work, except what the student filed elsewhere', () => {
  const twin = essay({ key: '44', course: { key: '8', name: 'English' } });
  const { courses, submissions } = imported(
    reading('token', [essay(), essay({ key: '43' }), twin]),
  );
  submissions[1].subject = 'Drama';

  expect(mapCourse(courses[0], 'Lit', submissions)).toEqual([
    { entity: 'course', id: courses[0].id, fields: { subject: 'Lit' } },
    { entity: 'submission', id: submissions[0].id, fields: { subject: 'Lit' } },
  ]);
});

test.each([
  [false, { lastSyncAt: '2027-01-11T11:01:00.000Z' }],
  [true, { lastSyncAt: '2027-01-11T11:00:00.000Z' }],
  [true, { lastError: 'Canvas is busy. Try again later.' }],
])('a Canvas sync is due: %s for %j', (isDue, fields) => {
  expect(isSyncDue(aLink(fields), clock.now)).toBe(isDue);
});
