import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rangeAround } from '@foredue/core/insights/dateRange';
import { insightsFor } from '@foredue/core/insights/insights';
import { toInstant } from '@foredue/core/time/instant';
import { MINUTE } from '@foredue/core/time/units';
import { AWKWARD_ZONES, clockAt } from '../../fixtures/clock';
import { aSession, aSubmission } from '../../fixtures/records';

const ZONE = 'America/Los_Angeles';
const FRIDAY = clockAt('2027-01-15 18:00', ZONE);
const at = (local) => toInstant(clockAt(`2027-01-${local}`, ZONE).now);
const sum = (rows) => rows.reduce((total, { minutes }) => total + minutes, 0);

const focused = (startedAt, actualMinutes, work) =>
  aSession({
    startedAt,
    actualMinutes,
    plannedMinutes: 240,
    state: 'abandoned',
    submissionId: work?.id ?? null,
  });
const done = (local, fields) => aSubmission({ status: 'done', doneAt: at(local), ...fields });

function insights({
  sessions = [],
  work = [],
  unit = 'week',
  date = '2027-01-15',
  clock = FRIDAY,
}) {
  const submissions = new Map(work.map((submission) => [submission.id, submission]));
  return insightsFor(
    rangeAround(date, unit),
    { sessions, submissions, weeklyGoalMinutes: 350 },
    clock,
  );
}

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2027-01-31', '2027-01-01', '2027-01-31'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
])('the %s around %s runs from %s to %s', (unit, date, from, to) => {
  expect(rangeAround(date, unit)).toEqual({ unit, from, to });
});

test('a session counts on the local day on which it really began', () => {
  const sessions = [
    focused(at('10 23:50'), 60),
    focused(at('11 00:00'), 20),
    focused(at('12 23:50'), 30),
  ];
  const { days } = insights({ sessions }).focus;
  expect(days.map(({ minutes }) => minutes)).toEqual([20, 30, 0, 0, 0, 0, 0]);
});

test('a running timer counts as far as it has got, and a planned session not at all', () => {
  const running = aSession({ state: 'running', startedAt: at('15 17:50') });
  const { focus } = insights({ sessions: [running, aSession({ startAt: at('14 16:00') })] });
  expect(focus.entries).toMatchObject([{ id: running.id, minutes: 10 }]);
});

test('a subject gathers its spellings and its deleted work, and free sessions stand apart', () => {
  const work = [
    aSubmission({ subject: 'Maths' }),
    aSubmission({ subject: 'maths ', deleted: true }),
  ];
  const sessions = [
    focused(at('11 16:00'), 40),
    ...work.map((each) => focused(at('12 16:00'), 25, each)),
  ];
  expect(insights({ sessions, work }).focus.subjects).toMatchObject([
    { subject: 'Maths', minutes: 50 },
    { subject: null, minutes: 40 },
  ]);
});

test('a day shows its week’s goal, and a month the goal for its length', () => {
  const sessions = [focused(at('04 16:00'), 60), focused(at('11 16:00'), 45)];
  expect(insights({ sessions, unit: 'day' }).goal).toEqual({ minutes: 45, target: 350 });
  expect(insights({ sessions, unit: 'month' }).goal).toEqual({ minutes: 105, target: 1560 });
});

test('work is on time until its deadline, which without a time is the end of the day', () => {
  const work = [
    done('12 23:30', { dueAt: '2027-01-12' }),
    done('12 09:00', { dueAt: at('12 09:00') }),
    done('12 09:01', { dueAt: at('12 09:00') }),
    done('12 09:00', { dueAt: null }),
    done('12 09:00', { dueAt: '2027-01-01', deleted: true }),
    done('08 09:00', { dueAt: '2027-01-12' }),
  ];
  expect(insights({ work }).punctuality).toEqual({ onTime: 2, late: 1 });
});

test('an estimate is set against all the time that its finished work took', () => {
  const essay = done('12 18:00', { subject: 'English', estimateMinutes: 60 });
  const untimed = done('12 18:00', { subject: 'English', estimateMinutes: 30 });
  const unestimated = done('12 18:00', { subject: 'English' });
  const unfinished = aSubmission({ subject: 'English', estimateMinutes: 30 });
  const sessions = [
    focused(at('05 16:00'), 50, essay),
    ...[essay, unestimated, unfinished].map((each) => focused(at('12 16:00'), 25, each)),
  ];
  expect(insights({ sessions, work: [essay, untimed, unestimated, unfinished] }).estimates).toEqual(
    [{ subject: 'English', estimated: 60, actual: 75 }],
  );
});

test('every minute is counted once by day and by subject, in any zone and as the clocks change', () => {
  const work = ['Maths', 'Art', null].map((subject) => aSubmission({ subject }));
  const aFocusedSession = fc
    .tuple(fc.nat(55 * 24 * 60), fc.nat(240), fc.constantFrom(...work))
    .map(([offset, minutes, each]) =>
      focused(toInstant(Date.parse('2027-03-03') + offset * MINUTE), minutes, each),
    );

  fc.assert(
    fc.property(
      fc.array(aFocusedSession, { size: 'medium' }),
      fc.constantFrom(...AWKWARD_ZONES),
      (sessions, zone) => {
        const clock = clockAt('2027-05-01', zone);
        const months = ['2027-03-01', '2027-04-01'].map(
          (date) => insights({ sessions, work, unit: 'month', date, clock }).focus,
        );
        const total = sessions.reduce((minutes, session) => minutes + session.actualMinutes, 0);
        expect(sum(months)).toBe(total);
        expect(sum(months.flatMap(({ days }) => days))).toBe(total);
        expect(sum(months.flatMap(({ subjects }) => subjects.flatMap(({ days }) => days)))).toBe(
          total,
        );
      },
    ),
  );
});
