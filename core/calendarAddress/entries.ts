import { isOnPlan } from '../focus/sessionStatus';
import type { FocusSession } from '../records/focusSession';
import type { Submission } from '../records/submission';
import { hasDueTime } from '../submissions/deadline';
import { DAY, MINUTE } from '../time/units';

const DAYS_BACK = 30;
const MAX_ENTRIES = 1000;

export interface CalendarEntry {
  id: string;
  kind: 'deadline' | 'session';
  title: string;
  /** For a whole day, these are its midnights in UTC. */
  start: number;
  end: number;
  isAllDay: boolean;
  place: string | null;
}

function deadlineEntry({ id, title, subject, dueAt, status }: Submission): CalendarEntry[] {
  if (status !== 'open' || dueAt === null) return [];
  const start = Date.parse(dueAt);
  const isAllDay = !hasDueTime(dueAt);
  const end = isAllDay ? start + DAY : start;
  const name = subject ? `${title} (${subject})` : title;
  return [{ id, kind: 'deadline', title: `Due: ${name}`, start, end, isAllDay, place: null }];
}

function sessionEntry(session: FocusSession, submission: Submission | undefined): CalendarEntry {
  const start = Date.parse(session.startAt);
  return {
    id: session.id,
    kind: 'session',
    title: submission ? `Focus: ${submission.title}` : 'Focus session',
    start,
    end: start + session.plannedMinutes * MINUTE,
    isAllDay: false,
    place: session.place,
  };
}

/** What the student's calendar shows. Notes stay out, since whoever has the address can read it. */
export function calendarEntries(
  submissions: readonly Submission[],
  sessions: readonly FocusSession[],
  now: number,
): CalendarEntry[] {
  const byId = new Map(submissions.map((submission) => [submission.id, submission]));
  return [
    ...submissions.filter(({ deleted }) => !deleted).flatMap(deadlineEntry),
    ...sessions
      .filter((session) => !session.deleted && isOnPlan(session, byId))
      .map((session) => sessionEntry(session, byId.get(session.submissionId ?? ''))),
  ]
    .filter(({ end }) => end >= now - DAYS_BACK * DAY)
    .sort((a, b) => Math.abs(a.start - now) - Math.abs(b.start - now))
    .slice(0, MAX_ENTRIES);
}
