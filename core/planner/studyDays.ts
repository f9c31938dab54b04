import { groupBy } from '../collections/groupBy';
import { MIDNIGHT, type StudyPreferences } from '../records/studyPreferences';
import { addDays, weekdayOf, type PlainDate } from '../time/plainDate';
import { timeOf, todayOf, type Clock, type Zone } from '../time/zone';
import { lessonsBetween, type Lesson } from '../timetable/lessons';
import type { Span } from './span';
import type { Workload } from './workload';

export const WEEK_DAYS = 7;

export interface StudyDay {
  date: PlainDate;
  /** Null on a day off. */
  hours: Span | null;
  lessons: readonly Lesson[];
}

function hoursOn(date: PlainDate, { studyHours }: StudyPreferences, zone: Zone): Span | null {
  const weekday = weekdayOf(date);
  const hours = studyHours.find((day) => day.weekday === weekday);
  if (!hours) return null;
  return {
    start: timeOf(date, hours.start, zone),
    end: timeOf(hours.end === MIDNIGHT ? addDays(date, 1) : date, hours.end, zone),
  };
}

/** So many days, beginning with today. */
export function studyDays(
  { timetable, preferences }: Workload,
  count: number,
  clock: Clock,
): StudyDay[] {
  const today = todayOf(clock);
  const lessons = groupBy(
    lessonsBetween(timetable, today, addDays(today, count - 1), clock.zone),
    ({ date }) => date,
  );
  return Array.from({ length: count }, (_, ahead) => {
    const date = addDays(today, ahead);
    return {
      date,
      hours: hoursOn(date, preferences, clock.zone),
      lessons: lessons.get(date) ?? [],
    };
  });
}
