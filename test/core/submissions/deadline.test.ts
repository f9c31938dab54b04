import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysLeft, deadlineOf, dueBadge, dueDateOf } from '@foredue/core/submissions/deadline';
import { toInstant } from '@foredue/core/time/instant';
import { dateAt, namedZone } from '@foredue/core/time/zone';
import { AWKWARD_ZONES, clockAt } from '../../fixtures/clock';

const monday = clockAt('2027-01-11 09:00');

test.each([
  [null, 'No deadline', 'calm'],
  ['2027-01-09', 'Overdue 2 days', 'urgent'],
  ['2027-01-10', 'Overdue 1 day', 'urgent'],
  ['2027-01-11', 'Today', 'urgent'],
  ['2027-01-12T11:00:00.000Z', '1 day', 'urgent'],
  ['2027-01-13', '2 days', 'soon'],
  ['2027-01-14', '3 days', 'soon'],
  ['2027-01-15', '4 days', 'calm'],
])('on Monday the 11th, %s reads "%s"', (dueAt, label, urgency) => {
  expect(dueBadge(dueAt, monday)).toEqual({ label, urgency });
});

test('a clock change in between does not cost a day', () => {
  const clock = clockAt('2027-03-13 23:30', 'America/New_York');
  expect(dueBadge('2027-03-15T04:10:00.000Z', clock).label).toBe('2 days');
});

test('a date without a time is the same date in another zone', () => {
  expect(dueDateOf('2027-01-14', namedZone('America/Chicago'))).toBe('2027-01-14');
});

const zones = fc.constantFrom(...AWKWARD_ZONES);
const times = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2029-01-01') });

test('days left is the number of local midnights in between, in any zone', () => {
  fc.assert(
    fc.property(zones, times, times, (timeZone, now, due) => {
      const dayNumber = (time) =>
        Date.parse(new Date(time).toLocaleDateString('sv', { timeZone })) / 86_400_000;
      expect(daysLeft(toInstant(due), { now, zone: namedZone(timeZone) })).toBe(
        dayNumber(due) - dayNumber(now),
      );
    }),
  );
});

test('a date without a time lasts to the last millisecond of that local day', () => {
  fc.assert(
    fc.property(zones.map(namedZone), times, (zone, time) => {
      const date = dateAt(time, zone);
      expect(dateAt(deadlineOf(date, zone), zone)).toBe(date);
      expect(dateAt(deadlineOf(date, zone) + 1, zone)).not.toBe(date);
    }),
  );
});
