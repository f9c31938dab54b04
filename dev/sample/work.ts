import type { Patch } from '@foredue/core/records/entities';
import { derivedId } from '@foredue/core/records/ids';
import type { Edit } from '@foredue/core/sync/edit';
import { toInstant } from '@foredue/core/time/instant';
import { MINUTE } from '@foredue/core/time/units';

export function workId(title: string): string {
  return derivedId('sample', 'submission', title);
}

export function work(title: string, fields: Patch<'submission'>): Edit {
  return {
    entity: 'submission',
    id: workId(title),
    fields: { title, status: 'open', source: 'manual', ...fields },
  };
}

/** `name` tells the sessions of one submission apart. */
export function session(
  title: string,
  name: string,
  state: 'planned' | 'completed',
  start: number,
  minutes: number,
): Edit {
  const startAt = toInstant(start);
  const focused = { startedAt: startAt, actualMinutes: minutes, focusedMs: minutes * MINUTE };
  return {
    entity: 'focusSession',
    id: derivedId('sample', 'session', title, name),
    fields: {
      submissionId: workId(title),
      startAt,
      plannedMinutes: minutes,
      place: minutes > 30 ? 'Library' : 'My desk',
      state,
      ...(state === 'completed' && focused),
    },
  };
}
