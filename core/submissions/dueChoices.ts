import { addDays, type PlainDate } from '../time/plainDate';
import type { WallTime } from '../time/wallTime';
import { wallTimeAt, type Clock } from '../time/zone';
import { nextLesson } from '../timetable/lessons';
import type { Timetable } from '../timetable/timetable';

export function usualDueDates(today: PlainDate): { label: string; dueDate: PlainDate }[] {
  return [
    { label: 'Today', dueDate: today },
    { label: 'Tomorrow', dueDate: addDays(today, 1) },
    { label: 'Next week', dueDate: addDays(today, 7) },
  ];
}

/** Work for the next class is due as that lesson starts. */
export function dueNextClass(
  timetable: Timetable,
  subject: string | null,
  clock: Clock,
): { dueDate: PlainDate; dueTime: WallTime } | undefined {
  const lesson = subject ? nextLesson(timetable, subject, clock) : undefined;
  return lesson && { dueDate: lesson.date, dueTime: wallTimeAt(lesson.start, clock.zone) };
}
