import { focusedMinutes, startOf } from '../focus/timer';
import type { FocusSession } from '../records/focusSession';
import type { Submission } from '../records/submission';
import type { PlainDate } from '../time/plainDate';
import { totalMinutes } from '../time/totalMinutes';
import { dateAt, type Clock } from '../time/zone';
import { groupBySubject } from './bySubject';
import { datesIn, within, type DateRange } from './dateRange';

/** A session with time focused in it. All of it counts towards the day on which it began. */
export interface FocusEntry {
  id: string;
  start: number;
  date: PlainDate;
  minutes: number;
  /** Null for a free session. */
  title: string | null;
  subject: string | null;
}

export interface DayTotal {
  date: PlainDate;
  minutes: number;
}

export interface SubjectTotal {
  subject: string | null;
  minutes: number;
  days: DayTotal[];
}

export interface FocusedTime {
  minutes: number;
  /** In the order in which they began. */
  entries: FocusEntry[];
  /** Every day of the range, the empty ones too. */
  days: DayTotal[];
  /** The largest first. */
  subjects: SubjectTotal[];
}

/** `submissions` includes the deleted ones, whose minutes keep their subject. */
export function focusedTime(
  range: DateRange,
  sessions: readonly FocusSession[],
  submissions: ReadonlyMap<string, Submission>,
  { now, zone }: Clock,
): FocusedTime {
  const isInRange = within(range, zone);
  const entries = sessions
    .filter((session) => isInRange(startOf(session)) && focusedMinutes(session, now) > 0)
    .map((session): FocusEntry => {
      const { title = null, subject = null } = submissions.get(session.submissionId ?? '') ?? {};
      const start = startOf(session);
      const minutes = focusedMinutes(session, now);
      return { id: session.id, start, date: dateAt(start, zone), minutes, title, subject };
    })
    .sort((a, b) => a.start - b.start);

  const dates = datesIn(range);
  const byDay = (some: FocusEntry[]): DayTotal[] =>
    dates.map((date) => ({
      date,
      minutes: totalMinutes(some.filter((entry) => entry.date === date)),
    }));
  const subjects = groupBySubject(entries)
    .map(({ subject, items }) => ({ subject, minutes: totalMinutes(items), days: byDay(items) }))
    .sort((a, b) => b.minutes - a.minutes);
  return { minutes: totalMinutes(entries), entries, days: byDay(entries), subjects };
}
