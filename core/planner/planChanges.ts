import { groupBy } from '../collections/groupBy';
import { withDefaults } from '../records/defaults';
import type { FocusSession } from '../records/focusSession';
import { plural } from '../text/plural';

export type ProposedSession = Pick<
  FocusSession,
  'submissionId' | 'startAt' | 'plannedMinutes' | 'place' | 'placedBy'
>;

export interface PlanChanges {
  added: ProposedSession[];
  /** Sessions of an earlier plan that give way. A moved session is one removed and one added. */
  removed: FocusSession[];
}

/** The sessions that there would be if the changes were accepted. */
export function sessionsAfter(
  { added, removed }: PlanChanges,
  sessions: readonly FocusSession[],
): FocusSession[] {
  const gone = new Set(removed.map(({ id }) => id));
  return [
    ...sessions.filter(({ id }) => !gone.has(id)),
    ...added.map((session, at) =>
      withDefaults('focusSession', `proposed ${at}`, { ...session, state: 'planned' }),
    ),
  ];
}

/** "moves 1 session and adds 2 sessions". Empty when nothing changes. */
export function describeChanges({ added, removed }: PlanChanges): string {
  let moves = 0;
  groupBy(removed, ({ submissionId }) => submissionId).forEach((own, id) => {
    moves += Math.min(own.length, added.filter(({ submissionId }) => submissionId === id).length);
  });
  return Object.entries({ moves, adds: added.length - moves, removes: removed.length - moves })
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${verb} ${plural(count, 'session')}`)
    .join(' and ');
}
