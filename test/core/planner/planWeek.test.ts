import { describe, expect, test } from 'vitest';
import { planEdits } from '@foredue/core/planner/planEdits';
import { planWeek } from '@foredue/core/planner/planWeek';
import { clockAt } from '../../fixtures/clock';
import { diary, MONDAY_NOON, work } from '../../fixtures/planner/diary';
import { minutesIn } from '../../fixtures/planner/rules';
import { aWorkload } from '../../fixtures/planner/workload';
import { aClass, aSession } from '../../fixtures/records';

const planOf = (workload, clock = MONDAY_NOON) => planWeek(aWorkload(workload), clock);
const diaryOf = (...given) => diary(planOf(...given).added);

describe('a plan for the week', () => {
  test('spreads long work evenly, keeps short work whole, and finishes a day early', () => {
    const submissions = [
      work('Essay', 15, 150),
      work('Sums', 12, 30),
      work('Reading', 14),
      work('Vocab', 17, 20),
    ];
    expect(diaryOf({ submissions })).toEqual([
      'Mon 16:00 Sums 30',
      'Mon 16:40 Reading 60',
      'Tue 16:00 Essay 50',
      'Tue 17:00 Vocab 20',
      'Wed 16:00 Essay 50',
      'Thu 16:00 Essay 50',
    ]);
  });

  test('uses the due day only for what does not fit before it', () => {
    expect(diaryOf({ submissions: [work('Essay', 12, 240)] })).toEqual([
      'Mon 16:00 Essay 60',
      'Mon 17:10 Essay 60',
      'Mon 18:20 Essay 60',
      'Tue 16:00 Essay 60',
    ]);
  });

  test('keeps a break after a late class and around the student’s own session', () => {
    const classes = [aClass({ weekday: 1, startTime: '15:30', endTime: '16:30' })];
    const sessions = [aSession({ startAt: '2027-01-11T17:30:00.000Z', plannedMinutes: 30 })];
    const submissions = [work('Sums', 12, 30), work('Essay', 12, 60)];
    expect(diaryOf({ submissions, classes, sessions })).toEqual([
      'Mon 16:40 Sums 30',
      'Mon 18:10 Essay 60',
    ]);
  });

  test('starts a few minutes from now, and can run to midnight', () => {
    const studyHours = [{ weekday: 1, start: '20:00', end: '00:00' }];
    const workload = { submissions: [work('Essay', 12)], studyHours };
    expect(diaryOf(workload, clockAt('2027-01-11 22:52'))).toEqual(['Mon 23:00 Essay 60']);
  });

  test('plans only the work left, however little', () => {
    const sessions = [
      aSession({
        submissionId: 'Essay',
        startAt: '2027-01-10T10:00:00.000Z',
        state: 'abandoned',
        actualMinutes: 22,
      }),
    ];
    expect(diaryOf({ submissions: [work('Essay', 15, 30)], sessions })).toEqual([
      'Mon 16:00 Essay 8',
    ]);
  });

  test('counts the rest of a running session as done, and waits for it', () => {
    const startAt = '2027-01-11T16:00:00.000Z';
    const sessions = [
      aSession({ submissionId: 'Essay', state: 'running', startAt, plannedMinutes: 40 }),
    ];
    const workload = { submissions: [work('Essay', 12, 60)], sessions };
    expect(diaryOf(workload, clockAt('2027-01-11 16:10'))).toEqual(['Mon 16:50 Essay 20']);
  });

  test('starts on a later deadline only when it needs it', () => {
    const { added } = planOf({ submissions: [work('Project', 22, 600), work('Poem', 29, 60)] });
    expect(new Set(added.map(({ submissionId }) => submissionId))).toEqual(new Set(['Project']));
    // Next Monday to Thursday take 90 minutes each.
    expect(minutesIn(added)).toBe(240);
  });

  test('gives undated work one session on a light day, and leaves overdue work to the student', () => {
    const submissions = [work('Novel', null, 600), work('Sums', 12, 60), work('Late', 10)];
    expect(diaryOf({ submissions })).toEqual(['Mon 16:00 Sums 60', 'Tue 16:00 Novel 60']);
  });

  test('does what it can of work that does not fit, and says how much is left', () => {
    const plan = planOf({ submissions: [work('Essay', 11, 240)] });
    expect(minutesIn(plan.added)).toBe(180);
    expect(plan.shortfalls).toEqual([{ submissionId: 'Essay', minutes: 60, isCertain: true }]);
  });

  test('becomes ordinary sessions at the usual place', () => {
    const plan = planOf({ submissions: [work('Sums', 12, 30)], place: 'Library' });
    const fields = { submissionId: 'Sums', state: 'planned', place: 'Library', plannedMinutes: 30 };
    expect(planEdits(plan, new Map())).toMatchObject([{ entity: 'focusSession', fields }]);
  });

  test('leaves out a school’s undated items until they have an estimate', () => {
    const imported = (title, minutes) => work(title, null, minutes, { externalId: title });
    const plan = planOf({ submissions: [imported('Attendance', null), imported('Reading', 30)] });
    expect(plan.added).toMatchObject([{ submissionId: 'Reading' }]);
  });
});
