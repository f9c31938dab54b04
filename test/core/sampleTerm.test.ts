import { expect, test } from 'vitest';
import { missingFields } from '@foredue/core/records/defaults';
import { readPayload } from '@foredue/core/sync/readChange';
import { TIME_ZERO } from '@foredue/core/time/instant';
import { SUBJECT_COLORS } from '@/theme/subjectColors';
import { sampleTerm } from '../../dev/sample/sampleTerm';
import { clockAt } from '../fixtures/clock';

test.each(['2027-01-11 00:05', '2027-01-15 23:55', '2027-03-14 12:00'])(
  'the sample term is valid at %s, with its sessions on the right side of now',
  (local) => {
    const clock = clockAt(local, 'America/New_York');
    const created = new Set();
    for (const { entity, id, fields } of sampleTerm(clock)) {
      expect(readPayload(entity, { ...fields, updatedAt: TIME_ZERO })).toMatchObject(fields);
      if (!created.has(id)) expect(missingFields(entity, fields)).toEqual([]);
      created.add(id);
      if (entity === 'classSlot') expect(SUBJECT_COLORS).toContain(fields.color);
      if (entity === 'focusSession') {
        expect(Date.parse(fields.startAt) > clock.now).toBe(fields.state === 'planned');
      }
    }
    expect(new Set(sampleTerm(clockAt('2028-06-01')).map(({ id }) => id))).toEqual(created);
  },
);
