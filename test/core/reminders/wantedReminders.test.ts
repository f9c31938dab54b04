import { expect, test } from 'vitest';
import { DEFAULT_REMINDER_SETTINGS } from '@foredue/core/reminders/reminder';
import { wantedReminders } from '@foredue/core/reminders/wantedReminders';
import { toInstant } from '@foredue/core/time/instant';
import { addDays } from '@foredue/core/time/plainDate';
import { clockAt } from '../../fixtures/clock';
import { aSession, aSubmission } from '../../fixtures/records';

const clock = clockAt('2027-01-11 15:00');

function wanted({ submissions = [], sessions = [], settings = {}, studyBreak = null }) {
  const sources = {
    openSubmissions: submissions.filter(({ status, deleted }) => status === 'open' && !deleted),
    submissionsById: new Map(submissions.map((submission) => [submission.id, submission])),
    sessions,
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    studyBreak,
    deviceId: 'phone',
  };
  return wantedReminders(sources, clock).map(
    ({ at, body }) => `${toInstant(at).slice(5, 16)} ${body}`,
  );
}

const running = (runDeviceId) =>
  aSession({ state: 'running', runStartedAt: toInstant(clock.now), runDeviceId });

test('a deadline is announced the evening before, and two hours before its time', () => {
  const submissions = [aSubmission({ dueAt: '2027-01-12T11:00:00.000Z', subject: 'Maths' })];
  expect(wanted({ submissions })).toEqual([
    '01-11T18:00 Due tomorrow · Maths',
    '01-12T09:00 Due in 2 h · Maths',
  ]);
  expect(
    wanted({ submissions, settings: { eveningBefore: false, beforeDeadline: false } }),
  ).toEqual([]);
});

test.each([{ status: 'done' }, { deleted: true }])(
  'work with %o has none, nor have its sessions',
  (fields) => {
    const submission = aSubmission({ dueAt: '2027-01-12', ...fields });
    expect(
      wanted({ submissions: [submission], sessions: [aSession({ submissionId: submission.id })] }),
    ).toEqual([]);
  },
);

test('of 120, the nearest are set, with room for the timer’s', () => {
  const submissions = Array.from({ length: 120 }, (_, day) =>
    aSubmission({ dueAt: addDays('2027-01-12', day) }),
  );
  const nearest = wanted({ submissions });
  expect(nearest).toHaveLength(63);
  expect(nearest.at(-1)).toBe('03-14T18:00 Due tomorrow');
  expect(wanted({ submissions, sessions: [running('phone')] })).toEqual([
    '01-11T15:25 25 min focused · Focus session',
    ...nearest,
  ]);
});

test('a timer on another device rings there', () => {
  expect(wanted({ sessions: [running('laptop')] })).toEqual([]);
});

test('the end of a break is announced', () => {
  const studyBreak = { afterSessionId: 'any', endsAt: Date.parse('2027-01-11T15:10Z') };
  expect(wanted({ studyBreak })).toEqual(['01-11T15:10 Ready for another round?']);
});
