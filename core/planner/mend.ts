import { startOf } from '../focus/timer';
import type { Clock } from '../time/zone';
import { agendaOf, recentSessions } from './agenda';
import type { PlanChanges } from './planChanges';
import { planWeek } from './planWeek';
import { openSubmissions, type Workload } from './workload';

export interface Mend extends PlanChanges {
  cause: 'missedSession' | 'stoppedEarly' | 'changedWork' | 'staleSession';
}

type Upset = [cause: Mend['cause'], submissionIds: Set<string | null>];

function submissionIdsOf(sessions: readonly { submissionId: string | null }[]): Set<string | null> {
  return new Set(sessions.map(({ submissionId }) => submissionId));
}

/** What has happened since the student last accepted a plan, and to which work. */
function upsetsOf(workload: Workload, clock: Clock): Upset[] {
  const { missed } = agendaOf(workload, clock);
  const missedSessions: Upset = ['missedSession', submissionIdsOf(missed)];
  const recent = recentSessions(workload.sessions, clock);
  const planned = recent.filter(({ placedBy }) => placedBy === 'planner');
  if (planned.length === 0) return missed.length > 0 ? [missedSessions] : [];

  const plannedAt = Math.max(...planned.map(({ createdAt }) => Date.parse(createdAt)));
  const stopped = recent.filter((one) => one.state === 'abandoned' && startOf(one) > plannedAt);
  const changed = openSubmissions(workload).filter(
    ({ createdAt, updatedAt }) =>
      Math.max(Date.parse(createdAt), Date.parse(updatedAt)) > plannedAt,
  );
  return [
    missedSessions,
    ['changedWork', new Set(changed.map(({ id }) => id))],
    ['stoppedEarly', submissionIdsOf(stopped)],
  ];
}

/**
 * The changes that bring the plan up to date, or null when it needs none. Only work that something
 * has happened to is planned, so a session that the student dropped is not offered again.
 */
export function mendFor(workload: Workload, clock: Clock): Mend | null {
  const upsets = upsetsOf(workload, clock);
  if (upsets.length === 0) return null;

  const { added: proposed, removed } = planWeek(workload, clock);
  const affected = [submissionIdsOf(removed), ...upsets.map(([, ids]) => ids)];
  const added = proposed.filter(({ submissionId }) =>
    affected.some((ids) => ids.has(submissionId)),
  );
  const changes = [...added, ...removed];
  if (changes.length === 0) return null;

  const upset = upsets.find(([, ids]) => changes.some(({ submissionId }) => ids.has(submissionId)));
  return { cause: upset?.[0] ?? 'staleSession', added, removed };
}
