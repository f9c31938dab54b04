import type { HeldRecords } from '../records/entities';
import { derivedId } from '../records/ids';
import { RESTORED, WITHDRAWN } from '../records/withdrawal';
import type { Edit } from '../sync/edit';
import { TIME_ZERO } from '../time/instant';
import type { PlanChanges, ProposedSession } from './planChanges';

/** With the deleted ones. */
type HeldSessions = HeldRecords['focusSession'];

/** Two devices that accept the same plan make the same sessions. */
function idFor(session: ProposedSession, held: HeldSessions, attempt = 0): string {
  const id = derivedId('session', `${session.submissionId} ${session.startAt} ${attempt}`);
  return held.has(id) ? idFor(session, held, attempt + 1) : id;
}

export function planEdits({ added, removed }: PlanChanges, held: HeldSessions): Edit[] {
  return [
    ...removed.map(({ id }): Edit => ({ entity: 'focusSession', id, fields: WITHDRAWN })),
    ...added.map((session): Edit => ({
      entity: 'focusSession',
      id: idFor(session, held),
      fields: { ...session, state: 'planned' },
      stamp: TIME_ZERO,
    })),
  ];
}

/** One device may withdraw a session while the student moves it, or works through it, on another. */
export function restoreUsedSessions(held: HeldSessions): Edit[] {
  return [...held.values()]
    .filter(
      ({ withdrawn, state, placedBy }) =>
        withdrawn && (state !== 'planned' || placedBy === 'student'),
    )
    .map(({ id, updatedAt }) => ({
      entity: 'focusSession',
      id,
      fields: RESTORED,
      stamp: updatedAt,
    }));
}
