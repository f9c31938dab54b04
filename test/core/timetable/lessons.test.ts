import { describe, expect, test } from 'vitest';
import { toInstant } from '@foredue/core/time/instant';
import { nextLesson } from '@foredue/core/timetable/lessons';
import { weekOn } from '@foredue/core/timetable/timetable';
import { clockAt } from '../../fixtures/clock';
import { aClass } from '../../fixtures/records';
import { aTimetable } from '../../fixtures/timetable';

describe('the next class', () => {
  const classes = [aClass({ weekday: 2, period: 2 })];
  const nextMaths = (timetable, now) =>
    nextLesson(aTimetable({ classes, ...timetable }), ' maths', clockAt(now));

  test('is after the holiday', () => {
    const holidays = [['2026-12-19', '2027-01-03']];
    expect(nextMaths({ holidays }, '2026-12-18').date).toBe('2027-01-05');
  });

  test('is within the term', () => {
    expect(nextMaths({ termStartsOn: '2027-02-01' }, '2027-01-07').date).toBe('2027-02-02');
    expect(nextMaths({ termEndsOn: '2027-01-08' }, '2027-01-07')).toBeUndefined();
  });

  test('is today until it starts, and never the second half of a double lesson', () => {
    const double = { classes: [...classes, aClass({ weekday: 2, period: 3 })] };
    expect(nextMaths(double, '2027-01-12 07:00').date).toBe('2027-01-12');
    expect(nextMaths(double, '2027-01-12 09:45').date).toBe('2027-01-19');
  });

  test('keeps to its week and its own times', () => {
    const inWeekB = aClass({ week: 'B', startTime: '10:15', endTime: '11:30' });
    const lesson = nextMaths({ classes: [inWeekB], weekAStartsOn: '2027-01-11' }, '2027-01-11');
    expect(toInstant(lesson.start)).toBe('2027-01-19T10:15:00.000Z');
  });
});

describe('A and B weeks', () => {
  const weeks = (timetable) =>
    ['2026-12-14', '2026-12-27', '2026-12-28', '2027-01-04']
      .map((date) => weekOn(aTimetable({ weekAStartsOn: '2026-12-21', ...timetable }), date))
      .join('');

  test('alternate across a year of 53 weeks', () => {
    expect(weeks({})).toBe('BABA');
  });

  test('begin the next day when a Sunday is picked', () => {
    expect(weeks({ weekAStartsOn: '2026-12-20' })).toBe('BABA');
  });

  test('skip a week of holiday only when the student says so', () => {
    const holidays = [['2026-12-24', '2027-01-01']];
    expect(weeks({ holidays })).toBe('BABA');
    expect(weeks({ holidays, holidaysPauseRotation: true })).toBe('BABB');
  });
});
