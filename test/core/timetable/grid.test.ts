import { expect, test } from 'vitest';
import { classesIn, displacedClasses, occupantOf, twinsOf } from '@foredue/core/timetable/grid';
import { periodsShown } from '@foredue/core/timetable/periods';
import { aClass } from '../../fixtures/records';
import { aTimetable } from '../../fixtures/timetable';

test('the later of two merged classes holds the cell, and only another subject is listed', () => {
  const history = aClass({ subject: 'History', updatedAt: '2027-01-01T00:00:00.000Z' });
  const twin = aClass({ subject: 'MATHS', updatedAt: '2027-01-02T00:00:00.000Z' });
  const maths = aClass({ updatedAt: '2027-01-03T00:00:00.000Z' });
  const timetable = aTimetable({ classes: [history, maths, twin] });

  expect(classesIn(timetable, 'A')).toEqual([maths]);
  expect(displacedClasses(timetable)).toEqual([history]);
  expect(twinsOf(timetable, maths)).toEqual([twin]);
});

test('fewer periods hide a class, and more bring it back', () => {
  const classes = [aClass({ period: 6 })];
  expect(classesIn(aTimetable({ classes, periodsPerDay: 5 }), 'A')).toEqual([]);
  expect(classesIn(aTimetable({ classes, periodsPerDay: 6 }), 'A')).toEqual(classes);
});

test('a cell holds one class in any one week', () => {
  const inWeekA = aClass({ week: 'A' });
  const timetable = aTimetable({ classes: [inWeekA], weekAStartsOn: '2027-01-04' });

  expect(occupantOf(timetable, aClass({ week: 'B' }))).toBeUndefined();
  expect(occupantOf(timetable, aClass({ week: null }))).toBe(inWeekA);
  expect(occupantOf(timetable, inWeekA)).toBeUndefined();
});

test('added periods follow on from the last one', () => {
  expect(periodsShown(aTimetable({ periodsPerDay: 8 }).config).slice(6)).toEqual([
    { index: 7, start: '15:20', end: '16:10' },
    { index: 8, start: '16:20', end: '17:10' },
  ]);
});
