import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entities } from '@foredue/core/records/entities';
import { text } from '@foredue/core/records/fields';
import { quickCheck } from '@foredue/core/records/rule';

const NEAR_MISSES = [
  ...['', ' ', 'open', 'A', '08:30', '24:00', '#4F9DDE', 'a\0', '\ud83d', 'x'.repeat(121)],
  ...['2027-02-28', '2027-02-30', '2027-01-20T14:00:00.000Z', 'https://a.example', 'javascript:1'],
  ...[null, true, 0, 1, 1.5, 241, NaN, Infinity, '6f0d7c1e-3b52-4a8e-9d47-f04ed0e5a1c3'],
];

test('the quick check agrees with yup on every plain field, and leaves the others to it', () => {
  const examples = NEAR_MISSES.map((value) => [value]);
  for (const field of Object.values(entities).flatMap(({ fields }) => Object.values(fields))) {
    const isPlain = field.type !== 'array' && field.type !== 'object';
    const agrees = (value) => {
      expect(quickCheck(field)(value)).toBe(isPlain && field.isValidSync(value, { strict: true }));
    };
    fc.assert(fc.property(fc.jsonValue(), agrees), { examples, numRuns: 50 });
  }
});

test('a test added in yup’s own way is never skipped', () => {
  expect(quickCheck(text('Code', 10).matches(/^\d+$/))('abc')).toBe(false);
  expect(quickCheck(text('Code', 10).max(2))('abc')).toBe(false);
});
