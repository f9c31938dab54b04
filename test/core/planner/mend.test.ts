import { describe, expect, test } from 'vitest';
import { agendaOf } from '@foredue/core/planner/agenda';
import { mendFor } from '@foredue/core/planner/mend';
import { planWeek } from '@foredue/core/planner/planWeek';
import { clockAt } from '../../fixtures/clock';
import { diary, MONDAY_NOON, work } from '../../fixtures/planner/diary';
import { accepting, aWorkload, withSubmission } from '../../fixtures/planner/workload';
import { aSession } from '../../fixtures/records';

const unplanned = aWorkload({ submissions: [work('Essay', 15, 180)] });
const planned = accepting(unplanned, planWeek(unplanned, MONDAY_NOON), MONDAY_NOON);
const [monday, tuesday, wednesday] = planned.sessions;

const AFTERNOON = clockAt('2027-01-11 14:00');
const NEXT_MORNING = clockAt('2027-01-12 08:00');
const justEdited = { updatedAt: '2027-01-11T13:00:00.000Z' };

function mendOf(workload, clock = AFTERNOON) {
  const mend = mendFor(workload, clock);
  return mend && { cause: mend.cause, added: diary(mend.added), removed: diary(mend.removed) };
}

describe('mending the plan', () => {
  test('makes up for a missed session, which then stops being listed', () => {
    expect(agendaOf(planned, NEXT_MORNING)).toEqual({
      missed: [monday],
      upcoming: [tuesday, wednesday],
    });
    expect(mendOf(planned, NEXT_MORNING)).toEqual({
      cause: 'missedSession',
      added: ['Thu 16:00 Essay 60'],
      removed: [],
    });

    const mended = accepting(planned, mendFor(planned, NEXT_MORNING), NEXT_MORNING);
    expect(agendaOf(mended, NEXT_MORNING).missed).toEqual([]);
    expect(mendOf(mended, NEXT_MORNING)).toBeNull();
  });

  test('makes up for the rest of a session that was stopped early', () => {
    const sessions = [{ ...monday, state: 'abandoned', actualMinutes: 20 }, tuesday, wednesday];
    expect(mendOf({ ...planned, sessions }, NEXT_MORNING)).toEqual({
      cause: 'stoppedEarly',
      added: ['Thu 16:00 Essay 40'],
      removed: [],
    });
  });

  test('moves only the session that a deadline has passed by', () => {
    expect(mendOf(withSubmission(planned, work('Essay', 12, 180, justEdited)))).toEqual({
      cause: 'changedWork',
      added: ['Mon 17:10 Essay 60'],
      removed: ['Wed 16:00 Essay 60'],
    });
  });

  test('fits new work around the plan when it can', () => {
    expect(mendOf(withSubmission(planned, work('Sums', 12, 30, justEdited)))).toEqual({
      cause: 'changedWork',
      added: ['Mon 17:10 Sums 30'],
      removed: [],
    });
  });

  test('moves as few sessions as urgent work needs', () => {
    const { added, removed } = mendOf(withSubmission(planned, work('Test', 12, 300, justEdited)));
    expect(removed).toHaveLength(1);
    expect(added.filter((line) => line.endsWith('Test 60'))).toHaveLength(5);
    expect(added.at(-1)).toBe('Thu 16:00 Essay 60');
  });

  test('never moves a session that the student placed', () => {
    const sessions = planned.sessions.map((session) => ({ ...session, placedBy: 'student' }));
    const plan = planWeek(
      withSubmission({ ...planned, sessions }, work('Test', 12, 300)),
      AFTERNOON,
    );
    expect(plan).toMatchObject({
      removed: [],
      shortfalls: [{ submissionId: 'Test', minutes: 60 }],
    });
  });

  test('steps aside for a session that the student puts on top of it', () => {
    const sessions = [...planned.sessions, aSession({ startAt: tuesday.startAt })];
    expect(mendOf({ ...planned, sessions })).toEqual({
      cause: 'staleSession',
      added: ['Tue 16:35 Essay 60'],
      removed: ['Tue 16:00 Essay 60'],
    });
  });

  test('takes off the sessions that a smaller estimate no longer needs', () => {
    const mend = mendOf(withSubmission(planned, work('Essay', 15, 120, justEdited)));
    expect(mend).toMatchObject({ added: [], removed: ['Wed 16:00 Essay 60'] });
  });

  test('is not offered before there is a plan, or for a session that the student dropped', () => {
    expect(mendOf(unplanned)).toBeNull();
    expect(mendOf({ ...planned, sessions: [monday, wednesday] })).toBeNull();
  });
});
