import { expect, test } from 'vitest';
import {
  draftOf,
  draftSchema,
  EMPTY_DRAFT,
  reviseSubmission,
} from '@foredue/core/submissions/draft';
import { namedZone } from '@foredue/core/time/zone';
import { aSubmission } from '../../fixtures/records';

test.each([
  [{ title: '   ' }, 'Title is required'],
  [{ title: 'a'.repeat(121) }, 'Title can have at most 120 characters'],
  [{ dueDate: '' }, 'Due date must be a real date'],
  [{ dueDate: '0027-01-20' }, 'Due date must be a real date'],
  [{ dueTime: '09:00' }, 'Pick a date to go with the time'],
  [{ frequency: 'weekly' }, 'Pick the first due date of this repeat'],
  [{ frequency: 'everyClass', dueDate: '2027-01-20' }, 'Pick a subject to repeat this every class'],
  [
    { frequency: 'weekly', dueDate: '2027-01-20', endsOn: '2027-01-19' },
    'The last date is before the due date',
  ],
])('a form with %o says "%s"', (fields, message) => {
  expect(() => draftSchema.validateSync({ ...EMPTY_DRAFT, title: 'Essay', ...fields })).toThrow(
    message,
  );
});

test('a save writes only what the form changed', () => {
  const zone = namedZone('Asia/Tokyo');
  const submission = aSubmission({ dueAt: '2027-01-20T14:59:59.000Z' });
  const opened = draftOf(submission, undefined, zone);
  const [edit, ...others] = reviseSubmission(
    { submission, opened, saved: { ...opened, notes: ' p. 4 ' } },
    'onward',
    zone,
  );
  expect(edit.fields).toEqual({ notes: 'p. 4', deleted: false });
  expect(others).toEqual([]);
});
