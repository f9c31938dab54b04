import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TIMETABLE_CONFIG_ID } from '@foredue/core/records/timetableConfig';
import { readChange } from '@foredue/core/sync/readChange';
import { aChange } from '../../harness/changes';

test('ids match whatever their case', () => {
  const [id, submissionId] = [randomUUID(), randomUUID()];
  const change = aChange('step', id.toUpperCase(), {
    submissionId: submissionId.toUpperCase(),
    title: 'Draft',
  });
  expect(readChange(change)).toMatchObject({
    entityId: id,
    payload: { submissionId, title: 'Draft' },
  });
});

test('a change to settings reaches the account’s one record, whatever id it names', () => {
  expect(readChange(aChange('timetableConfig', 'mine')).entityId).toBe(TIMETABLE_CONFIG_ID);
});
