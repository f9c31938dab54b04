import { expect, test } from 'vitest';
import { taskContentOf } from '@foredue/core/googleTasks/taskContent';
import { toInstant } from '@foredue/core/time/instant';
import { AWKWARD_ZONES, clockAt } from '../../fixtures/clock';
import { aSubmission } from '../../fixtures/records';

test.each(AWKWARD_ZONES)('work due at any time on 20 January in %s is sent as that day', (name) => {
  const moments = ['00:00', '08:00', '23:59'].map((time) => clockAt(`2027-01-20 ${time}`, name));
  for (const dueAt of ['2027-01-20', ...moments.map(({ now }) => toInstant(now))]) {
    const { due } = taskContentOf(aSubmission({ dueAt }), moments[0].zone);
    expect(due).toBe('2027-01-20T00:00:00.000Z');
  }
});
