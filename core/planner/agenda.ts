import { groupBy } from '../collections/groupBy';
import { isOnPlan, sessionStatus } from '../focus/sessionStatus';
import type { FocusSession } from '../records/focusSession';
import { addDays, type PlainDate } from '../time/plainDate';
import { dateAt, todayOf, type Clock, type Zone } from '../time/zone';
import { WEEK_DAYS } from './studyDays';
import type { Workload } from './workload';

export interface Agenda {
  upcoming: FocusSession[];
  /** Missed in the past week, and not made up for by a session planned since. */
  missed: FocusSession[];
}

type Timed = Pick<FocusSession, 'startAt'>;

function byStart(a: Timed, b: Timed): number {
  return Date.parse(a.startAt) - Date.parse(b.startAt);
}

/** The sessions from about a week ago on. */
export function recentSessions(sessions: readonly FocusSession[], clock: Clock): FocusSession[] {
  const weekAgo = addDays(todayOf(clock), -WEEK_DAYS);
  return sessions.filter(({ startAt }) => startAt >= weekAgo);
}

export function agendaOf({ sessions, submissions }: Workload, clock: Clock): Agenda {
  const recent = recentSessions(sessions, clock);
  const waiting = recent.filter((session) => isOnPlan(session, submissions)).sort(byStart);
  const isMissed = (session: FocusSession): boolean =>
    sessionStatus(session, clock.now) === 'missed';
  const isMadeUpFor = ({ id, submissionId, startAt }: FocusSession): boolean =>
    recent.some(
      (other) =>
        other.id !== id &&
        other.submissionId === submissionId &&
        Date.parse(other.createdAt) > Date.parse(startAt),
    );
  return {
    upcoming: waiting.filter((session) => !isMissed(session)),
    missed: waiting.filter((session) => isMissed(session) && !isMadeUpFor(session)),
  };
}

export function byDay<S extends Timed>(sessions: readonly S[], zone: Zone): Map<PlainDate, S[]> {
  return groupBy([...sessions].sort(byStart), ({ startAt }) => dateAt(Date.parse(startAt), zone));
}
