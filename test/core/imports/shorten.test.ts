import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shorten } from '@foredue/core/imports/shorten';
import { text } from '@foredue/core/records/fields';

test.each([
  ['Biology', 'Biology'],
  [' Cell\n biology\0', 'Cell biology'],
  ['Molecular Biology, with Laboratory', 'Molecular Biology…'],
  ['Donaudampfschifffahrtsgesellschaft', 'Donaudampfschifffah…'],
  ['😀'.repeat(15), `${'😀'.repeat(9)}…`],
])('%j in 20 characters is %j', (long, short) => {
  expect(shorten(long, 20)).toBe(short);
});

test('whatever is cut can be stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 10, maxLength: 60 }), (long) => {
      expect(text('Subject', 20).isValidSync(shorten(long, 20))).toBe(true);
    }),
  );
});
