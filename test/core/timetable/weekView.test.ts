import { expect, test } from 'vitest';
import { namedZone } from '@foredue/core/time/zone';
import { currentMonday, weekView } from '@foredue/core/timetable/weekView';
import { aClass, aSubmission } from '../../fixtures/records';
import { aTimetable } from '../../fixtures/timetable';

test('a double lesson is one block, and shows the work due on its day', () => {
  const timetable = aTimetable({
    classes: [aClass({ period: 2 }), aClass({ period: 3 })],
    holidays: [['2027-01-15', '2027-01-15']],
  });
  const due = aSubmission({ subject: 'maths', dueAt: '2027-01-11T23:30:00.000Z' });
  const others = [
    aSubmission({ subject: 'Maths', dueAt: '2027-01-19' }),
    aSubmission({ dueAt: '2027-01-12' }),
  ];
  const days = weekView(timetable, '2027-01-11', [due, ...others], namedZone('Asia/Tokyo'));

  expect(days[1].cells.slice(1, 3)).toMatchObject([
    { joinsAbove: false, joinsBelow: true, due: [due] },
    { joinsAbove: true, joinsBelow: false },
  ]);
  expect(days.map(({ closedFor }) => closedFor ?? '')).toEqual(['', '', '', '', 'Holiday']);
});

test('on a weekend without classes, the grid looks ahead', () => {
  expect(currentMonday(aTimetable(), '2027-01-09')).toBe('2027-01-11');
  expect(currentMonday(aTimetable({ showWeekend: true }), '2027-01-09')).toBe('2027-01-04');
});
