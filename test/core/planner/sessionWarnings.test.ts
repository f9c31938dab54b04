import { expect, test } from 'vitest';
import { sessionWarnings } from '@foredue/core/planner/sessionWarnings';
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
  expect(sessionWarnings(session, workload, MONDAY_NOON)).toEqual(warnings);
});
