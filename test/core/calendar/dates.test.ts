import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCalendar } from '@foredue/core/calendar/readCalendar';
import { toInstant } from '@foredue/core/time/instant';
import { addDays } from '@foredue/core/time/plainDate';
import { aCalendar, anEvent, aZone, EASTERN_ZONE } from '../../fixtures/calendars';
import { clockAt } from '../../fixtures/clock';

const clock = clockAt('2027-01-11 09:00', 'Asia/Tokyo');
const read = (start, zone = []) =>
  readCalendar(aCalendar(zone, anEvent('SUMMARY:Essay', `DTSTART${start}`)), clock);

const BRITISH_ZONE = aZone(
  'British',
  ['STANDARD', 'DTSTART:18471201T000115', 'TZOFFSETTO:+000000', 'RDATE:18471201T000115'],
  [
    'DAYLIGHT',
    'DTSTART:19810329T010000',
    'TZOFFSETTO:+0100',
    'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU',
  ],
  [
    'STANDARD',
    'DTSTART:19961027T020000',
    'TZOFFSETTO:+0000',
    'RRULE:FREQ=YEARLY;BYMONTH=10;BYMONTHDAY=25,26,27,28,29,30,31;BYDAY=SU',
  ],
);

const ZONE_THAT_GAVE_UP_SUMMER_TIME = aZone(
  'Brasilia',
  [
    'STANDARD',
    'DTSTART:20080217T000000',
    'TZOFFSETTO:-0300',
    'RRULE:FREQ=YEARLY;UNTIL=20190217T020000Z;BYMONTH=2;BYDAY=3SU',
  ],
  [
    'DAYLIGHT',
    'DTSTART:20081019T000000',
    'TZOFFSETTO:-0200',
    'RRULE:FREQ=YEARLY;UNTIL=20171015T030000Z;BYMONTH=10;BYDAY=3SU',
    'RDATE:20181104T000000',
  ],
);

test.each([
  ['Eastern Standard Time', 'America/New_York', EASTERN_ZONE],
  ['British', 'Europe/London', BRITISH_ZONE],
  ['Brasilia', 'America/Sao_Paulo', ZONE_THAT_GAVE_UP_SUMMER_TIME],
])('the file’s own rules for %s agree with %s', (tzid, ianaName, zone) => {
  fc.assert(
    fc.property(fc.nat(730), (days) => {
      const date = addDays('2027-01-01', days);
      const { work } = read(`;TZID=${tzid}:${date.replaceAll('-', '')}T235900`, zone);
      expect(work[0].dueAt).toBe(toInstant(clockAt(`${date} 23:59`, ianaName).now));
    }),
    { examples: [[71], [72], [85], [86], [302], [303], [309], [310]] },
  );
});

test.each([
  [
    'a named zone without rules',
    ';TZID=America/Chicago:20270120T235900',
    '2027-01-21T05:59:00.000Z',
  ],
  ['no zone, so the student’s', ':20270120T090000', '2027-01-20T00:00:00.000Z'],
  ['an unknown zone, so the student’s', ';TZID=Campus:20270120T090000', '2027-01-20T00:00:00.000Z'],
  ['a date that isn’t marked as one', ':20270120', '2027-01-20'],
])('%s', (_case, start, dueAt) => {
  expect(read(start).work).toMatchObject([{ dueAt }]);
});

test.each([':20270230', ':20270120T250000Z', ':next Friday', ':'])(
  'the date "%s" is counted as unreadable, not guessed',
  (start) => {
    expect(read(start)).toMatchObject({ work: [], unreadable: 1 });
  },
);
