import { describe, expect, test } from 'vitest';
import { getSessionWarnings } from '@foredue/core/planner/sessionWarnings';
import { MONDAY_NOON, work } from '../../fixtures/planner/diary';
import { aWorkload } from '../../fixtures/planner/workload';
import { aClass, aSession } from '../../fixtures/records';

const existing = aSession({ submissionId: 'Essay', startAt: '2027-01-12T16:00:00.000Z' });
const workload = aWorkload({
  submissions: [work('Essay', 13)],
  sessions: [existing],
  classes: [aClass()],
});

test.each([
  ['12T09:10', ['This overlaps your Maths class']],
  ['12T10:20', []],
  ['12T16:20', ['This overlaps another session, for “Essay”']],
  ['12T16:25', []],
  ['13T23:30', []],
  ['13T23:45', ['This ends after the deadline']],
])('25 minutes from January %s: %j', (start, warnings) => {
  const session = aSession({ submissionId: 'Essay', startAt: `2027-01-${start}:00.000Z` });
  expect(getSessionWarnings(session, workload, MONDAY_NOON)).toEqual(warnings);
});

describe('date-only work that is due on a day with a lesson in its subject', () => {
  function getWarningsAt(startAt, fields = {}) {
    const submissions = [work('Worksheet', 12, null, { subject: 'Maths', ...fields })];
    return getSessionWarnings(
      aSession({ submissionId: 'Worksheet', startAt }),
      aWorkload({ submissions, classes: [aClass()] }),
      MONDAY_NOON,
    );
  }

  test('a session before the lesson has no warning', () => {
    expect(getWarningsAt('2027-01-12T07:30:00.000Z')).toEqual([]);
  });

  test('a session after the lesson has a warning', () => {
    expect(getWarningsAt('2027-01-12T16:00:00.000Z')).toEqual([
      'This ends too late for your Maths class on the due date',
    ]);
  });

  test('a session after the lesson has no warning if the work is from Canvas', () => {
    expect(getWarningsAt('2027-01-12T16:00:00.000Z', { source: 'canvas' })).toEqual([]);
  });
});
