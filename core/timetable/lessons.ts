import type { ClassSlot } from '../records/classSlot';
import { isSameSubject } from '../subjects/subjectKey';
import { addDays, weekdayOf, type PlainDate } from '../time/plainDate';
import { timeOf, todayOf, type Clock, type Zone } from '../time/zone';
import { classesIn } from './grid';
import { timesOf } from './periods';
import { isSchoolDay, weekOn, type Timetable } from './timetable';

/** One meeting of a class. */
export interface Lesson {
  slot: ClassSlot;
  date: PlainDate;
  start: number;
  end: number;
}

const LOOK_AHEAD_DAYS = 366;

/** The lessons from one date to another, inclusive and in order, without holidays. */
export function* lessonsBetween(
  timetable: Timetable,
  from: PlainDate,
  to: PlainDate,
  zone: Zone,
  subject?: string,
): Generator<Lesson> {
  const isWanted = (slot: ClassSlot): boolean =>
    isSameSubject(slot.subject, subject ?? slot.subject);
  const weeks = {
    A: classesIn(timetable, 'A').filter(isWanted),
    B: classesIn(timetable, 'B').filter(isWanted),
  };
  if (weeks.A.length + weeks.B.length === 0) return;

  for (let date = from; date <= to; date = addDays(date, 1)) {
    if (!isSchoolDay(timetable, date)) continue;
    const weekday = weekdayOf(date);
    yield* weeks[weekOn(timetable, date)]
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => {
        const { start, end } = timesOf(timetable.config, slot);
        return { slot, date, start: timeOf(date, start, zone), end: timeOf(date, end, zone) };
      })
      .sort((a, b) => a.start - b.start);
  }
}

/**
 * The subject's next lesson. Once it has met today that is on a later day, since the second half
 * of a double lesson is not "next class".
 */
export function nextLesson(
  timetable: Timetable,
  subject: string,
  clock: Clock,
): Lesson | undefined {
  const today = todayOf(clock);
  const lessons = lessonsBetween(
    timetable,
    today,
    addDays(today, LOOK_AHEAD_DAYS),
    clock.zone,
    subject,
  );
  let hasMetToday = false;
  for (const lesson of lessons) {
    hasMetToday ||= lesson.start <= clock.now;
    if (lesson.date > today || !hasMetToday) return lesson;
  }
  return undefined;
}
