import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_CALENDAR_BYTES, UnreadableCalendar } from '@foredue/core/calendar/limits';
import { readCalendar } from '@foredue/core/calendar/readCalendar';
import { planImport } from '@foredue/core/imports/planImport';
import { readPayload } from '@foredue/core/sync/readChange';
import { TIME_ZERO } from '@foredue/core/time/instant';
import { aCalendar, aMoodleEvent, anEvent, EASTERN_ZONE } from '../../fixtures/calendars';
import { clockAt } from '../../fixtures/clock';
import { COSTLY_CALENDARS } from '../../fixtures/costlyCalendars';

const clock = clockAt('2027-01-11 09:00');
const read = (text) => readCalendar(text, clock);

const CLEAN = aCalendar(
  EASTERN_ZONE,
  aMoodleEvent(1, 'Résumé of chap\r\n ter 3 is due', '20270120T120000Z'),
  anEvent('UID:b', 'SUMMARY:Poster', 'DTSTART;TZID=Eastern Standard Time:20270121T235900'),
);
const CANVAS = aCalendar(
  anEvent(
    'UID:event-sub-assignment-5',
    'DTSTART;VALUE=DATE:20270120',
    'SUMMARY:Poems Reply to Topic [ENG 101]',
    'URL:https://school.example/calendar?include_contexts=course_7#assignment_42',
  ),
);

test.each([
  ['Unix line ends', CLEAN.replaceAll('\r\n', '\n')],
  ['old Mac line ends', CLEAN.replaceAll('\r\n', '\r')],
  ['doubled carriage returns', CLEAN.replaceAll('\r\n', '\r\r\n')],
  ['a byte order mark', `\uFEFF${CLEAN}`],
  ['a server’s warning in front', `Warning: deprecated call\n\n${CLEAN}`],
  ['blank lines and trailing spaces', CLEAN.replace(/\r\n(?! )/g, '  \r\n\r\n')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  [
    'a description with raw line breaks',
    CLEAN.replace('UID:b', 'DESCRIPTION:One\nTwo\nDue: soon\nUID:b'),
  ],
])('a file with %s reads like a clean one', (_variant, text) => {
  expect(read(CLEAN).work).toHaveLength(2);
  expect(read(text)).toEqual(read(CLEAN));
});

test('a space left before a fold in a link doesn’t change which assignment it is', () => {
  expect(read(CANVAS.replace('#assign', '#ass  \r\n ign'))).toEqual(read(CANVAS));
});

test('calendars joined into one file are all read', () => {
  expect(read(CLEAN + aCalendar(aMoodleEvent(2, 'Quiz closes', '20270122'))).work).toHaveLength(3);
});

test.each([
  [/empty/, ' \n'],
  [/sign-in page/, '\n<!DOCTYPE html><title>Log in</title>'],
  [/no longer accepts/, 'Invalid authentication'],
  [/export off/, 'no export'],
  [/UTF-8/, [...CLEAN].join('\0')],
  [/\.ics/, 'title,due\nEssay,2027-01-20'],
  [/cut short/, CLEAN.slice(0, -40)],
  [/larger than 10 MB/, CLEAN.padEnd(MAX_CALENDAR_BYTES + 1)],
  [/more than 20000 entries/, aCalendar(Array(20_001).fill(anEvent()).flat())],
])('is refused with a message that matches %s', (message, text) => {
  expect(() => read(text)).toThrow(UnreadableCalendar);
  expect(() => read(text)).toThrow(message);
});

function expectValidEditsOrRefusal(text) {
  try {
    const { edits } = planImport(read(text), { submissions: [], courses: [] }, clock);
    for (const { entity, fields } of edits)
      readPayload(entity, { ...fields, updatedAt: TIME_ZERO });
  } catch (error) {
    expect(error).toBeInstanceOf(UnreadableCalendar);
  }
}

test('a damaged file gives records that the server accepts, or a clear refusal', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.constantFrom(...'\0\ud800\n\t ;:=",\\-90TZ[]()', '&#0;', '&#xD800;', '😀'.repeat(300)),
    fc.constantFrom(...(CLEAN + CANVAS).split(/(?=\r\n)/)),
  );
  const splices = fc.array(fc.tuple(fc.nat(), fc.nat(12), fragment), { maxLength: 5 });
  fc.assert(
    fc.property(fc.constantFrom(CLEAN, CANVAS), fc.noBias(splices), (original, damage) => {
      const splice = (text, [seed, removed, added]) => {
        const at = seed % text.length;
        return text.slice(0, at) + added + text.slice(at + removed);
      };
      expectValidEditsOrRefusal(damage.reduce(splice, original));
    }),
    { numRuns: 3000 },
  );
});

test.each(Object.keys(COSTLY_CALENDARS))('reading a calendar of %s comes to an end', (name) => {
  expectValidEditsOrRefusal(COSTLY_CALENDARS[name](MAX_CALENDAR_BYTES / 20));
});
