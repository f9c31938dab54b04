import { expect, test } from 'vitest';
import { shortName } from '@foredue/core/subjects/shortName';
import { subjectColors, subjectNames } from '@foredue/core/subjects/subjects';
import { aClass, aSubmission } from '../../fixtures/records';

const PALETTE = ['#111111', '#222222', '#333333'];
const latin = aClass({ subject: 'Latin', color: '#ABCDEF', archived: true });

test('a subject has its class’s colour, past terms included, or else a stable one', () => {
  const colorOf = subjectColors([aClass(), latin], PALETTE);
  expect([colorOf(' MATHS'), colorOf('latin')]).toEqual([aClass().color, latin.color]);
  expect(PALETTE).toContain(colorOf('Art History'));
  expect(colorOf('art  history')).toBe(colorOf('Art History'));
});

test('subjects are listed once, as the timetable spells them', () => {
  const work = ['maths', 'Art', null].map((subject) => aSubmission({ subject }));
  expect(subjectNames([aClass(), latin], work)).toEqual(['Art', 'Maths']);
});

test.each([
  ['Maths', 'Maths'],
  ['Chemistry', 'Chem'],
  ['Physical Education', 'Phys Educ'],
  ['コミュニケーション英語', 'コミュニケーション英語'],
])('%s fits six letters a line as %s', (subject, short) => {
  expect(shortName(subject, 6)).toBe(short);
});
