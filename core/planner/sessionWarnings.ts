import { deadlineOf } from '../submissions/deadline';
import { MINUTE } from '../time/units';
import { dateAt, type Clock } from '../time/zone';
import { lessonsBetween } from '../timetable/lessons';
import { bookingsOf } from './bookings';
import type { ProposedSession } from './planChanges';
import { overlaps } from './span';
import type { Workload } from './workload';

/** Why a session that the student is placing may be a mistake. None of this prevents saving it. */
export function sessionWarnings(
  session: ProposedSession,
  workload: Workload,
  clock: Clock,
): string[] {
  const { zone } = clock;
  const start = Date.parse(session.startAt);
  const span = { start, end: start + session.plannedMinutes * MINUTE };
  const warnings = new Set<string>();

  const lessons = lessonsBetween(
    workload.timetable,
    dateAt(start, zone),
    dateAt(span.end, zone),
    zone,
  );
  for (const lesson of lessons) {
    if (overlaps(lesson, span)) warnings.add(`This overlaps your ${lesson.slot.subject} class`);
  }

  for (const other of bookingsOf(workload, clock)) {
    if (other.minutesAhead === 0 || !overlaps(other, span)) continue;
    const title = other.submissionId && workload.submissions.get(other.submissionId)?.title;
    warnings.add(`This overlaps another session${title ? `, for “${title}”` : ''}`);
  }

  const dueAt = session.submissionId && workload.submissions.get(session.submissionId)?.dueAt;
  if (dueAt && span.end > deadlineOf(dueAt, zone)) warnings.add('This ends after the deadline');
  return [...warnings];
}
