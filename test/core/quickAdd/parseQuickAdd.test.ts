import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseQuickAdd } from '@foredue/core/quickAdd/parseQuickAdd';
import { daysLeft, dueDateOf } from '@foredue/core/submissions/deadline';
import { readPayload } from '@foredue/core/sync/readChange';
import { TIME_ZERO } from '@foredue/core/time/instant';
import { addDays, weekdayOf } from '@foredue/core/time/plainDate';
import { wallTimeOf } from '@foredue/core/time/wallTime';
import { wallTimeAt } from '@foredue/core/time/zone';
import { AWKWARD_ZONES, clockAt } from '../../fixtures/clock';
import { read, rowsOf, STUDENT } from '../../fixtures/quickAdd';

const PHRASINGS = rowsOf(readFileSync(new URL('phrasings.txt', import.meta.url), 'utf8'));

test.each(PHRASINGS)('reads %s', (typed, expected) => {
  expect(read(typed)).toEqual(expected);
});

test.each(
  rowsOf(`
    finish it by friday | finish it | | 01-15
    re-read chapter 4 thurs | re-read chapter 4 | | 01-14
    it spreadsheet | spreadsheet | IT
    quiz spanish 1/20 | quiz | Spanish 1 | 01-20
    read english 10 mins | read | English 10 | | 10
    math quiz fri | quiz | Maths | 01-15`),
)('among subjects that look like other words, reads %s', (typed, expected) => {
  const subjects = ['IT', 'RE', 'Spanish 1', 'English 10', 'Maths', 'Mathematics 10 - Smith'];
  expect(read(typed, { subjects })).toEqual(expected);
});

test('a numeric date follows the order of the device', () => {
  expect(read('essay 3/4', { isDayFirst: false })[2]).toBe('03-04');
  expect(read('essay 20/1', { isDayFirst: false })[2]).toBe('01-20');
});

test.each([
  ['subject', ['maths worksheet', '', '01-16 17:00', '45']],
  ['dueAt', ['worksheet sat 5pm', 'Maths', '', '45']],
  ['estimateMinutes', ['worksheet 45m', 'Maths', '01-16 17:00', '']],
])('a dismissed %s returns its words to the title, and the rest stands', (detail, expected) => {
  expect(read('maths worksheet sat 5pm 45m', {}, [detail])).toEqual(expected);
});

test.each([
  ['fri 5pm', { problem: 'Add a title, such as “worksheet”' }],
  ['x'.repeat(121), { problem: 'The title can have at most 120 characters' }],
  ['1/'.repeat(500_000), { problem: 'Quick add takes at most 300 characters' }],
  ['sheet next class', { problem: undefined, hint: 'Name a subject to use its next class' }],
  ['art sketch next class', { hint: 'Your timetable has no Art class coming up' }],
])('says what is wrong (%#)', (typed, expected) => {
  expect(parseQuickAdd(typed, STUDENT)).toMatchObject(expected);
});

describe('whatever is typed', () => {
  test('"fri 5pm" is the next Friday at five, at any time and in any zone', () => {
    fc.assert(
      fc.property(
        fc.nat(730),
        fc.nat(1439),
        fc.constantFrom(...AWKWARD_ZONES),
        (days, minute, zone) => {
          const clock = clockAt(`${addDays('2027-01-01', days)} ${wallTimeOf(minute)}`, zone);
          const { dueAt } = parseQuickAdd('essay fri 5pm', { ...STUDENT, clock }).fields;
          expect(weekdayOf(dueDateOf(dueAt, clock.zone))).toBe(5);
          expect(wallTimeAt(Date.parse(dueAt), clock.zone)).toBe('17:00');
          expect(Date.parse(dueAt)).toBeGreaterThan(clock.now);
          expect(daysLeft(dueAt, clock)).toBeLessThanOrEqual(7);
        },
      ),
      { numRuns: 300 },
    );
  });

  test('the result is a valid record or a problem, and no word goes without a chip to show for it', () => {
    const knownWord = fc.constantFrom(...PHRASINGS.flatMap(([typed]) => typed.split(' ')));
    const word = fc.oneof(
      { arbitrary: knownWord, weight: 4 },
      fc.string(),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(fc.array(word), fc.array(fc.string(), { maxLength: 2 }), (words, extra) => {
        const typed = words.join(' ');
        const subjects = [...STUDENT.subjects, ...extra];
        const { fields, problem } = parseQuickAdd(typed, { ...STUDENT, subjects });
        if (problem) return;
        const { title, ...details } = fields;
        expect(readPayload('submission', { ...fields, updatedAt: TIME_ZERO })).toMatchObject(
          fields,
        );
        for (const kept of title.split(' ')) expect(typed).toContain(kept);
        if (Object.values(details).every((detail) => detail === null)) {
          expect(title).toBe(typed.replace(/[\s\ufffc]+/g, ' ').trim());
        }
      }),
      { numRuns: 2000 },
    );
  });
});

test('a short name that matches two unrelated subjects stays in the title', () => {
  const subjects = ['Engineering', 'English Literature'];
  expect(read('eng essay', { subjects })).toEqual(['eng essay', '', '', '']);
});
