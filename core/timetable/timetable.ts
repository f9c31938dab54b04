import type { ClassSlot } from '../records/classSlot';
import type { Holiday } from '../records/holiday';
import type { TimetableConfig } from '../records/timetableConfig';
import { addDays, daysBetween, mondayOf, type PlainDate } from '../time/plainDate';

export interface Timetable {
  config: TimetableConfig;
  classes: readonly ClassSlot[];
  holidays: readonly Holiday[];
}

export type Week = 'A' | 'B';

const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];

export function holidayOn({ holidays }: Timetable, date: PlainDate): Holiday | undefined {
  return holidays.find(({ startsOn, endsOn }) => startsOn <= date && date <= endsOn);
}

function isInTerm({ config }: Timetable, date: PlainDate): boolean {
  return (config.termStartsOn ?? date) <= date && date <= (config.termEndsOn ?? date);
}

export function isSchoolDay(timetable: Timetable, date: PlainDate): boolean {
  return isInTerm(timetable, date) && !holidayOn(timetable, date);
}

/** The Mondays of the weeks that holidays cover from Monday to Friday. */
function weeksOff(timetable: Timetable, from: PlainDate, until: PlainDate): Set<PlainDate> {
  const mondays = new Set<PlainDate>();
  for (const { startsOn, endsOn } of timetable.holidays) {
    let monday = startsOn > from ? mondayOf(startsOn) : from;
    for (; monday < until && monday <= endsOn; monday = addDays(monday, 7)) {
      const days = MONDAY_TO_FRIDAY.map((offset) => addDays(monday, offset));
      if (days.every((day) => holidayOn(timetable, day))) mondays.add(monday);
    }
  }
  return mondays;
}

/** Weeks are counted from the student's date, never by week number. Without a rotation all are A. */
export function weekOn(timetable: Timetable, date: PlainDate): Week {
  const { weekAStartsOn, holidaysPauseRotation } = timetable.config;
  if (weekAStartsOn === null) return 'A';
  // Where calendars begin on Sunday, a student picks that day for the week that follows it.
  const weekA = mondayOf(addDays(weekAStartsOn, 1));
  const [from, until] = [weekA, mondayOf(date)].sort() as [PlainDate, PlainDate];
  const paused = holidaysPauseRotation ? weeksOff(timetable, from, until).size : 0;
  return (daysBetween(from, until) / 7 - paused) % 2 === 0 ? 'A' : 'B';
}
