import { deadlineOf } from '../submissions/deadline';
import { MINUTE } from '../time/units';
import { dateAt, type Clock } from '../time/zone';
import { lessonsBetween } from '../timetable/lessons';
import { bookingsOf } from './bookings';
import { createHandInResolver } from './handIn';
import type { ProposedSession } from './planChanges';
import { overlaps } from './span';
import type { Workload } from './workload';

/** Returns the conflicts of a manually planned `session`. None of them blocks saving it. */
export function getSessionWarnings(
  session: ProposedSession,
  workload: Workload,
  clock: Clock,
): string[] {
  const { zone } = clock;
  const start = Date.parse(session.startAt);
  const span = { start, end: start + session.plannedMinutes * MINUTE };
  const warnings = new Set<string>();

  const lessons = [
    ...lessonsBetween(workload.timetable, dateAt(start, zone), dateAt(span.end, zone), zone),
  ];
  for (const lesson of lessons) {
    if (overlaps(lesson, span)) warnings.add(`This overlaps your ${lesson.slot.subject} class`);
  }

  for (const other of bookingsOf(workload, clock)) {
    if (other.minutesAhead === 0 || !overlaps(other, span)) continue;
    const title = other.submissionId && workload.submissions.get(other.submissionId)?.title;
    warnings.add(`This overlaps another session${title ? `, for “${title}”` : ''}`);
  }

  const submission = workload.submissions.get(session.submissionId ?? '');
  if (submission?.dueAt) {
    const getHandInTime = createHandInResolver(lessons, clock);
    if (span.end > deadlineOf(submission.dueAt, zone)) {
      warnings.add('This ends after the deadline');
    } else if (span.end > getHandInTime(submission)) {
      warnings.add(`This ends too late for your ${submission.subject} class on the due date`);
    }
  }
  return [...warnings];
}
