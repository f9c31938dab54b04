import type { Submission } from '../records/submission';
import type { Edit } from '../sync/edit';
import { toInstant } from '../time/instant';
import type { PlainDate } from '../time/plainDate';
import type { Zone } from '../time/zone';
import { dueAtOf, dueTimeOf } from './deadline';

export function markDone(id: string, isDone: boolean, now: number): Edit<'submission'> {
  return {
    entity: 'submission',
    id,
    fields: isDone ? { status: 'done', doneAt: toInstant(now) } : { status: 'open', doneAt: null },
  };
}

/** Moves a deadline to another date, at the same time of day. */
export function moveToDate(
  { id, dueAt }: Submission,
  date: PlainDate,
  zone: Zone,
): Edit<'submission'> {
  return {
    entity: 'submission',
    id,
    fields: { dueAt: dueAtOf(date, dueTimeOf(dueAt, zone), zone) },
  };
}
