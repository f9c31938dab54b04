import { expect, test } from 'vitest';
import { isInstant, toInstant } from '@foredue/core/time/instant';
import { isPlainDate, mondayOf, weekdayOf } from '@foredue/core/time/plainDate';
import { namedZone, timeOf } from '@foredue/core/time/zone';

const newYork = namedZone('America/New_York');

test.each([
  ['an ordinary time', '2027-01-20', '09:00', '2027-01-20T14:00:00.000Z'],
  ['a skipped time moves forward', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['just after the clocks go forward', '2027-03-14', '03:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated time is its first pass', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('wall-clock times: %s', (_, date, time, expected) => {
  expect(toInstant(timeOf(date, time, newYork))).toBe(expected);
});

test('impossible dates are refused', () => {
  expect(
    [
      '2027-02-29',
      '2027-13-01',
      '2027-00-10',
      '2027-01-00',
      '2027-04-31',
      '2027-1-2',
      '2028-02-29',
    ].filter(isPlainDate),
  ).toEqual(['2028-02-29']);
  expect(
    [
      '2027-02-30T10:00:00Z',
      '2027-02-03T25:00:00Z',
      '2027-02-03T10:00',
      '2027-02-03T10:00:00+09:00',
    ].filter(isInstant),
  ).toEqual(['2027-02-03T10:00:00+09:00']);
});

test('a week runs from Monday to Sunday', () => {
  expect(weekdayOf('2027-01-10')).toBe(7);
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
});
