import { groupBy } from '../collections/groupBy';
import type { StudyPreferences } from '../records/studyPreferences';
import type { PlainDate } from '../time/plainDate';
import { totalMinutes } from '../time/totalMinutes';
import { MINUTE } from '../time/units';
import type { Booking } from './bookings';
import type { Situation } from './situation';
import { subtract, type Span } from './span';

/** A stretch of study hours that is a break away from every class, session and other gap. */
export interface Gap extends Span {
  /** Shared by the gaps of one day. */
  day: { date: PlainDate; load: number };
}

/** Scratch space for one attempt at a plan: booking a session uses it up. */
export interface FreeTime {
  gaps: Gap[];
  preferences: StudyPreferences;
}

/** Sessions start on five-minute marks. */
const MARK = 5 * MINUTE;

export function nextMark(time: number): number {
  return Math.ceil(time / MARK) * MARK;
}

export function freeTimeIn({
  days,
  bookings,
  preferences,
  clock,
}: Pick<Situation, 'days' | 'bookings' | 'preferences' | 'clock'>): FreeTime {
  const rest = preferences.breakMinutes * MINUTE;
  const bookedOn = groupBy(bookings, ({ date }) => date);
  const gaps: Gap[] = [];
  let earliest = clock.now + MARK;
  for (const { date, hours, lessons } of days) {
    if (!hours) continue;
    const day = { date, load: totalMinutes(bookedOn.get(date) ?? []) };
    const ahead = { start: Math.max(hours.start, earliest), end: hours.end };
    for (const { start, end } of subtract([ahead], [...lessons, ...bookings], rest)) {
      gaps.push({ start: nextMark(start), end, day });
    }
    // Hours that run to midnight may be followed at once by the next day's.
    earliest = Math.max(earliest, hours.end + rest);
  }
  return { gaps, preferences };
}

/** The minutes of a gap that lie before a deadline. */
export function lengthOf(gap: Span, deadline: number): number {
  return Math.floor((Math.min(gap.end, deadline) - gap.start) / MINUTE);
}

/** The minutes that a gap's day can take before it reaches the daily maximum. */
export function spareOn({ day }: Gap, { preferences }: FreeTime): number {
  return preferences.dailyMaxMinutes - day.load;
}

export function roomIn(gap: Gap, free: FreeTime, deadline = Infinity): number {
  return Math.min(lengthOf(gap, deadline), spareOn(gap, free));
}

export function bookStartOf(
  gap: Gap,
  free: FreeTime,
  submissionId: string,
  minutes: number,
): Booking {
  const { start, day } = gap;
  const end = start + minutes * MINUTE;
  gap.start = nextMark(end + free.preferences.breakMinutes * MINUTE);
  day.load += minutes;
  return {
    submissionId,
    start,
    end,
    date: day.date,
    minutes,
    minutesAhead: minutes,
    isMovable: true,
  };
}

export function takeEndOf(gap: Gap, free: FreeTime, minutes: number): void {
  const start = Math.floor((gap.end - minutes * MINUTE) / MARK) * MARK;
  gap.end = start - free.preferences.breakMinutes * MINUTE;
  gap.day.load += minutes;
}
