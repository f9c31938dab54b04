import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readBackup, UnreadableBackup } from '@foredue/core/backup/readBackup';
import { planRestore } from '@foredue/core/backup/restore';
import { writeBackup } from '@foredue/core/backup/writeBackup';
import { merge } from '@foredue/core/sync/merge';
import { readChange } from '@foredue/core/sync/readChange';
import { essay, SAVED, term } from '../../fixtures/backedUpTerm';
import { applyEdits, holding } from '../../fixtures/heldRecords';

const { text } = writeBackup(holding(term), SAVED);
const fileWith = (parts) => JSON.stringify({ ...JSON.parse(text), ...parts });
const essayWith = (fields) => fileWith({ records: { submission: [{ ...essay, ...fields }] } });
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

test('an editor’s byte order mark and line ends make no difference', () => {
  expect(readBackup(`\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`)).toEqual(readBackup(text));
});

test.each([
  ['nothing', ' \n', 'This file is empty.'],
  ['a calendar', 'BEGIN:VCALENDAR', 'isn’t a Foredue backup'],
  ['another app’s export', '{"tasks":[]}', 'isn’t a Foredue backup'],
  ['half a download', text.slice(0, 500), 'damaged: it was cut short'],
  ['a newer format', fileWith({ format: 2, records: 7 }), 'newer version of Foredue'],
  ['an unknown kind', fileWith({ records: { card: [] } }), 'newer version of Foredue'],
  ['no format', fileWith({ format: undefined }), 'which version made it'],
  ['no time', fileWith({ savedAt: 'Monday' }), 'when it was saved'],
  ['no records', fileWith({ records: null }), 'its contents are missing'],
  ['a broken list', fileWith({ records: { classSlot: {} } }), 'its class list can’t be read'],
  ['a bad id', essayWith({ id: '7' }), 'submission 1 has no valid id'],
  ['no title', essayWith({ title: undefined }), 'submission 1 has no title'],
  ['30 February', essayWith({ dueAt: '2027-02-30' }), /submission 1.*must be a real date/],
  ['a double', fileWith({ records: { submission: [essay, essay] } }), '2 is there twice'],
  ['too much', fileWith({ records: { step: Array(100_001).fill(0) } }), 'at most 100,000 items'],
  [
    'deep nesting',
    text.replace('"periods": [', `"periods": [${nested(1e5)},`),
    'nested too deeply',
  ],
  ['millions of brackets', nested(5e6), 'too large'],
])('%s is refused with the reason', (_name, file, reason) => {
  expect(() => readBackup(file)).toThrow(UnreadableBackup);
  expect(() => readBackup(file)).toThrow(reason);
});

describe('whatever is done to a file, it is refused or gives changes that the server takes', () => {
  function check(file) {
    let backup;
    try {
      backup = readBackup(file);
    } catch (error) {
      expect(error).toBeInstanceOf(UnreadableBackup);
      return;
    }
    const held = holding();
    for (const change of applyEdits(held, planRestore(backup, held, SAVED.now).added, SAVED.now)) {
      expect(merge(undefined, readChange({ id: '1', ...change }), SAVED.now)).not.toBeNull();
    }
  }
  const limits = { numRuns: 600, interruptAfterTimeLimit: 10_000 };

  test('text cut out or typed in', () => {
    const spliced = fc
      .tuple(fc.nat(text.length), fc.nat(20), fc.string({ unit: 'binary', maxLength: 4 }))
      .map(([at, cut, typed]) => text.slice(0, at) + typed + text.slice(at + cut));
    fc.assert(fc.property(spliced, check), limits);
  });

  test('any value replaced by any other', () => {
    const replaced = fc
      .tuple(fc.nat(text.split('\n').length), fc.option(fc.jsonValue(), { nil: undefined }))
      .map(([position, other]) =>
        JSON.stringify(JSON.parse(text), (key, value) => (key && position-- === 0 ? other : value)),
      );
    fc.assert(fc.property(replaced, check), limits);
  });
});
