import type { ClassSlot } from '../records/classSlot';
import type { TimetableConfig } from '../records/timetableConfig';
import { isSameSubject } from '../subjects/subjectKey';
import type { Weekday } from '../time/plainDate';
import type { Timetable, Week } from './timetable';

export type Cell = Pick<ClassSlot, 'weekday' | 'period'>;

export function weekdaysShown({ showWeekend }: Pick<TimetableConfig, 'showWeekend'>): Weekday[] {
  return showWeekend ? [1, 2, 3, 4, 5, 6, 7] : [1, 2, 3, 4, 5];
}

export function isCellShown(
  config: Pick<TimetableConfig, 'showWeekend' | 'periodsPerDay'>,
  { weekday, period }: Cell,
): boolean {
  return period <= config.periodsPerDay && weekdaysShown(config).includes(weekday);
}

function isSameCell(a: Cell, b: Cell): boolean {
  return a.weekday === b.weekday && a.period === b.period;
}

/** The week's classes that claim a cell on the grid, the latest claim first. */
function claims({ config, classes }: Timetable, week: Week): ClassSlot[] {
  return classes
    .filter((slot) => !slot.archived && (slot.week ?? week) === week && isCellShown(config, slot))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || (a.id < b.id ? -1 : 1));
}

/** One class a cell, in order of period. Where devices filled the same cell, the later holds it. */
export function classesIn(timetable: Timetable, week: Week): ClassSlot[] {
  return claims(timetable, week)
    .filter((slot, _, all) => all.find((other) => isSameCell(other, slot)) === slot)
    .sort((a, b) => a.period - b.period);
}

function weeksOf({ config }: Timetable, week: Week | null = null): Week[] {
  if (config.weekAStartsOn === null) return ['A'];
  return week === null ? ['A', 'B'] : [week];
}

/** Classes that lost their cell to another subject, for the student to move or delete. */
export function displacedClasses(timetable: Timetable): ClassSlot[] {
  const displaced = weeksOf(timetable).flatMap((week) =>
    claims(timetable, week).filter((slot, _, all) => {
      const holder = all.find((other) => isSameCell(other, slot)) ?? slot;
      return !isSameSubject(holder.subject, slot.subject);
    }),
  );
  return [...new Set(displaced)];
}

/** Unseen copies of a class from another device, which must go when it is moved or deleted. */
export function twinsOf({ classes }: Timetable, slot: ClassSlot): ClassSlot[] {
  return classes.filter(
    (other) =>
      other.id !== slot.id &&
      !other.archived &&
      other.week === slot.week &&
      isSameCell(other, slot) &&
      isSameSubject(other.subject, slot.subject),
  );
}

/** The other class that already holds this place, in any of the weeks that it asks for. */
export function occupantOf(
  timetable: Timetable,
  place: Cell & Pick<ClassSlot, 'id' | 'week'>,
): ClassSlot | undefined {
  return weeksOf(timetable, place.week)
    .flatMap((week) => classesIn(timetable, week))
    .find((other) => other.id !== place.id && isSameCell(other, place));
}
