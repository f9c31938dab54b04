import { expect, test } from 'vitest';
import { weekLoad } from '@foredue/core/planner/weekLoad';
import { clockAt } from '../../fixtures/clock';
import { work } from '../../fixtures/planner/diary';
import { aWorkload } from '../../fixtures/planner/workload';
import { aClass, aSession } from '../../fixtures/records';

test('the week shows each day’s load, free time and deadlines', () => {
  const workload = aWorkload({
    submissions: [work('Essay', 13), work('Done', 13, 30, { status: 'done' }), work('Later', 18)],
    classes: [aClass({ weekday: 4, startTime: '16:00', endTime: '20:00' })],
    sessions: [
      aSession({ state: 'abandoned', actualMinutes: 20 }),
      aSession({ startAt: '2027-01-11T17:00:00.000Z' }),
      aSession({ startAt: '2027-01-12T16:00:00.000Z', submissionId: 'Essay', plannedMinutes: 200 }),
      aSession({ startAt: '2027-01-13T16:00:00.000Z', submissionId: 'Done' }),
    ],
  });
  const week = weekLoad(workload, clockAt('2027-01-11 20:25'));

  expect(week).toHaveLength(7);
  expect(week.slice(0, 4)).toMatchObject([
    { date: '2027-01-11', loadMinutes: 20, freeMinutes: 30, isOverMaximum: false, due: [] },
    { loadMinutes: 200, freeMinutes: 0, isOverMaximum: true },
    { loadMinutes: 0, freeMinutes: 180, due: [{ title: 'Essay' }] },
    { loadMinutes: 0, freeMinutes: 50 },
  ]);
});
