import { isOnPlan, sessionStatus } from '../focus/sessionStatus';
import { focusedMinutes, isUnderway, startOf } from '../focus/timer';
import type { FocusSession } from '../records/focusSession';
import { addDays, type PlainDate } from '../time/plainDate';
import { MINUTE } from '../time/units';
import { dateAt, todayOf, type Clock } from '../time/zone';
import type { Span } from './span';
import type { Workload } from './workload';

/** Time that a session takes up: one that exists, or one that the planner proposes. */
export interface Booking extends Span {
  submissionId: string | null;
  date: PlainDate;
  /** What it adds to its day's load. */
  minutes: number;
  /** The part of that which is still to be worked. */
  minutesAhead: number;
  /** Only the planner's own sessions can be moved, and only until they are due to start. */
  isMovable: boolean;
}

export interface SessionBooking extends Booking {
  session: FocusSession;
}

function bookingOf(session: FocusSession, { now, zone }: Clock): SessionBooking {
  const focused = focusedMinutes(session, now);
  const isPlanned = session.state === 'planned';
  const minutes = isPlanned || isUnderway(session) ? session.plannedMinutes : focused;
  const began = startOf(session);
  const span = isUnderway(session)
    ? { start: now, end: now + (minutes - focused) * MINUTE }
    : { start: began, end: began + minutes * MINUTE };
  return {
    ...span,
    session,
    submissionId: session.submissionId,
    date: dateAt(began, zone),
    minutes,
    minutesAhead: minutes - focused,
    isMovable: isPlanned && session.placedBy === 'planner' && began > now,
  };
}

/** The sessions that take up time from about today on, in order. A missed one takes up none. */
export function bookingsOf({ sessions, submissions }: Workload, clock: Clock): SessionBooking[] {
  // Comparing text spares parsing years of history. Two days cover any zone's offset.
  const lately = addDays(todayOf(clock), -2);
  const isRecent = ({ startedAt, startAt }: FocusSession): boolean =>
    (startedAt ?? startAt) >= lately;
  const takesTime = (session: FocusSession): boolean =>
    sessionStatus(session, clock.now) === 'planned'
      ? isOnPlan(session, submissions)
      : focusedMinutes(session, clock.now) > 0;
  return sessions
    .filter((session) => isUnderway(session) || (isRecent(session) && takesTime(session)))
    .map((session) => bookingOf(session, clock))
    .sort((a, b) => a.start - b.start || (a.session.id < b.session.id ? -1 : 1));
}
