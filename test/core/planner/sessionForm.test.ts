import { describe, expect, test } from 'vitest';
import { sessionSchema } from '@foredue/core/planner/sessionForm';
import { suggestSession } from '@foredue/core/planner/suggestSession';
import { diary, MONDAY_NOON, work } from '../../fixtures/planner/diary';
import { aWorkload } from '../../fixtures/planner/workload';
import { aSession } from '../../fixtures/records';

describe('a session planned by hand', () => {
  const valid = { date: '2027-01-11', time: '12:01', minutes: ' 240 ', place: '' };
  const check = (values) => sessionSchema(() => MONDAY_NOON).validateSync({ ...valid, ...values });

  test('can start a minute from now and last four hours', () => {
    expect(check({}).minutes).toBe(240);
  });

  test.each([
    [{ time: '12:00' }, 'The start must be at least 1 minute from now'],
    [{ time: null }, 'Pick a start time'],
    [{ date: null }, 'Pick a date'],
    [{ date: '2028-01-13' }, 'Pick a date within the next year'],
    [{ place: 'x'.repeat(61) }, 'Place can have at most 60 characters'],
    ...['', '0', '241', '2.5', 'ten'].map((minutes) => [
      { minutes },
      'Duration must be a whole number from 1 to 240',
    ]),
  ])('%j is refused: %s', (values, message) => {
    expect(() => check(values)).toThrow(message);
  });

  test('is offered the next free time, for the work that has no session yet', () => {
    const workload = {
      submissions: [work('Sums', 14, 45)],
      sessions: [aSession({ submissionId: 'Sums' })],
    };
    const offered = (preferences) =>
      diary([
        suggestSession(
          { submissionId: 'Sums' },
          aWorkload({ ...workload, ...preferences }),
          MONDAY_NOON,
        ),
      ]);
    expect(offered({})).toEqual(['Mon 16:35 Sums 20']);
    expect(offered({ studyHours: [] })).toEqual(['Mon 13:00 Sums 20']);
  });
});
