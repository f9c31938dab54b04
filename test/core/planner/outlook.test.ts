import { describe, expect, test } from 'vitest';
import { effortGauge } from '@foredue/core/planner/effort';
import { outlookFor } from '@foredue/core/planner/outlook';
import { planWeek } from '@foredue/core/planner/planWeek';
import { remediesFor } from '@foredue/core/planner/remedies';
import { clockAt } from '../../fixtures/clock';
import { MONDAY_NOON, work } from '../../fixtures/planner/diary';
import { accepting, aWorkload, withSubmission } from '../../fixtures/planner/workload';
import { aClass, aSession } from '../../fixtures/records';

const outlookOf = (workload) => Object.fromEntries(outlookFor(workload, MONDAY_NOON));
const planned = (workload) => accepting(workload, planWeek(workload, MONDAY_NOON), MONDAY_NOON);
const having = (...submissions) => aWorkload({ submissions });
const startBy = (day) => ({ kind: 'startBy', date: `2027-01-${day}` });

test('work due on a day that its subject meets must be ready for that lesson', () => {
  const dueFriday = (title, subject, source = 'manual') => work(title, 15, 45, { subject, source });
  const workload = aWorkload({
    classes: [aClass({ subject: 'Maths', weekday: 5 })],
    submissions: [
      dueFriday('Sums', 'maths'),
      dueFriday('Quiz', 'Maths', 'canvas'),
      dueFriday('Map', 'Art'),
    ],
  });
  expect(outlookOf(workload)).toEqual({ Sums: startBy(14), Quiz: startBy(15), Map: startBy(15) });
  expect(outlookFor(workload, clockAt('2027-01-15 12:00')).get('Sums')).toEqual(startBy(15));
});

describe('the estimate', () => {
  const took = { First: 20, Second: 33, Marathon: 200, Unfinished: 10 };
  const finished = (title) => work(title, 10, null, { subject: 'Maths', status: 'done' });
  const effortOf = effortGauge(
    aWorkload({
      submissions: [
        ...['First', 'Second', 'Marathon', 'Untimed'].map(finished),
        work('Unfinished', 15),
      ],
      sessions: Object.entries(took).map(([submissionId, actualMinutes]) =>
        aSession({ submissionId, state: 'abandoned', plannedMinutes: 240, actualMinutes }),
      ),
    }),
    MONDAY_NOON.now,
  );

  test('is the student’s own, less the minutes focused', () => {
    expect(effortOf(work('Unfinished', 15, 45))).toEqual({
      basis: 'student',
      estimateMinutes: 45,
      minutesLeft: 35,
    });
    expect(effortOf(work('Unfinished', 15, 5)).minutesLeft).toBe(0);
  });

  test('is else what timed work in the subject typically took, or else an hour', () => {
    const guessFor = (subject) => effortOf(work('New', 15, null, { subject }));
    expect(guessFor(' maths')).toMatchObject({ basis: 'subject', estimateMinutes: 35 });
    expect(guessFor('Art')).toMatchObject({ basis: 'default', estimateMinutes: 60 });
  });
});

describe('the day to start by', () => {
  test('is the last that leaves room, counting all other work', () => {
    const essay = work('Essay', 14, 240);
    expect(outlookOf(having(essay))).toEqual({ Essay: startBy(13) });
    expect(outlookOf(having(essay, work('Project', 15, 360)))).toEqual({
      Essay: startBy(12),
      Project: startBy(14),
    });
  });

  test('is before a morning deadline, and before a day off', () => {
    const submissions = [work('Sums', '14T09:00:00.000Z', 30)];
    const studyHours = [{ weekday: 2, start: '16:00', end: '18:00' }];
    expect(outlookOf(aWorkload({ submissions })).Sums).toEqual(startBy(13));
    expect(outlookOf(aWorkload({ submissions, studyHours })).Sums).toEqual(startBy(12));
  });

  test('gives way to sessions that cover the work, but not to missed or late ones', () => {
    const withSessionOn = (day) => {
      const sessions = [
        aSession({ submissionId: 'Sums', startAt: `2027-01-${day}T16:00:00.000Z` }),
      ];
      return outlookOf(aWorkload({ submissions: [work('Sums', 14, 25)], sessions })).Sums;
    };
    expect(withSessionOn(12)).toEqual({ kind: 'planned', date: '2027-01-12' });
    expect(withSessionOn(10)).toEqual(startBy(14));
    expect(withSessionOn(15)).toEqual(startBy(14));
  });

  test('is not given for work that is done, deleted, overdue, undated or years away', () => {
    const done = work('Done', 14, 30, { status: 'done' });
    const thesis = work('Thesis', null, 6000, { dueAt: '2999-12-31' });
    expect(
      outlookOf(
        having(
          done,
          work('Deleted', 14, 30, { deleted: true }),
          work('Late', 10),
          work('Novel', null),
          thesis,
        ),
      ),
    ).toEqual({});
  });
});

describe('work that cannot fit', () => {
  test('says by how much, and does not blame what is due before it', () => {
    expect(outlookOf(having(work('Sums', 12, 30), work('Project', 13, 600)))).toEqual({
      Sums: startBy(11),
      Project: { kind: 'short', minutes: 90, isCertain: true },
    });
  });

  test('is no alarm when only a guess makes it so, before or after planning', () => {
    const workload = having(work('Guessed', 11), work('Essay', 12, 360));
    const quiet = { kind: 'short', minutes: 60, isCertain: false };
    expect(outlookOf(workload).Essay).toEqual(quiet);
    expect(outlookOf(planned(workload)).Essay).toEqual(quiet);
  });

  test('is told the least of each thing that would help', () => {
    expect(remediesFor('Essay', having(work('Essay', 12, 420)), MONDAY_NOON)).toEqual([
      { kind: 'raiseMaximum', dailyMaxMinutes: 210 },
      { kind: 'extension', until: '2027-01-13' },
      { kind: 'trim', estimateMinutes: 360 },
    ]);
    expect(remediesFor('Sums', having(work('Sums', 11, 60)), clockAt('2027-01-11 21:00'))).toEqual([
      { kind: 'studyLater', hours: 2 },
      { kind: 'extension', until: '2027-01-12' },
    ]);
  });

  test('is told when the plan itself is in the way', () => {
    const workload = withSubmission(planned(having(work('Essay', 15, 240))), work('Test', 11, 180));
    expect(remediesFor('Test', workload, MONDAY_NOON)[0]).toEqual({ kind: 'replan' });
  });
});
