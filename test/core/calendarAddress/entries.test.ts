import { expect, test } from 'vitest';
import { calendarEntries } from '@foredue/core/calendarAddress/entries';
import { addDays } from '@foredue/core/time/plainDate';
import { clockAt } from '../../fixtures/clock';
import { aSession, aSubmission } from '../../fixtures/records';

const { now } = clockAt('2027-01-11 09:00');
const titles = (submissions, sessions = []) =>
  calendarEntries(submissions, sessions, now).map(({ title }) => title);

test('only open work with a deadline in the last 30 days or later is shown', () => {
  const dueAt = '2027-01-20';
  expect(
    titles([
      aSubmission({ dueAt, subject: 'English' }),
      aSubmission({ title: 'Overdue', dueAt: '2026-12-20' }),
      aSubmission({ dueAt: '2026-12-01' }),
      aSubmission({ dueAt, status: 'done' }),
      aSubmission({ dueAt, deleted: true }),
      aSubmission(),
    ]),
  ).toEqual(['Due: Essay draft (English)', 'Due: Overdue']);
});

test('sessions are shown while they are on the plan', () => {
  const [open, done] = [aSubmission(), aSubmission({ status: 'done' })];
  const sessions = [
    aSession({ submissionId: open.id }),
    aSession(),
    aSession({ submissionId: done.id }),
    aSession({ state: 'completed' }),
    aSession({ deleted: true }),
  ];
  expect(titles([open, done], sessions)).toEqual(['Focus: Essay draft', 'Focus session']);
});

test('of more than 1,000 entries, the nearest are kept', () => {
  const daily = Array.from({ length: 1100 }, (_, day) =>
    aSubmission({ title: `${day}`, dueAt: addDays('2027-01-11', day) }),
  );
  expect(titles(daily.toReversed())).toEqual(titles(daily.slice(0, 1000)));
});
