import type { ClassSlot } from '../records/classSlot';
import type { Submission } from '../records/submission';
import { isSameSubject } from '../subjects/subjectKey';
import { dueDateOf } from '../submissions/deadline';
import { addDays, mondayOf, weekdayOf, type PlainDate, type Weekday } from '../time/plainDate';
import { DAY } from '../time/units';
import type { Zone } from '../time/zone';
import { classesIn, weekdaysShown, type Cell } from './grid';
import { periodsShown } from './periods';
import { holidayOn, isSchoolDay, weekOn, type Timetable, type Week } from './timetable';

export interface GridCell extends Cell {
  slot?: ClassSlot;
  /** Consecutive periods of one subject draw as one block. */
  joinsAbove: boolean;
  joinsBelow: boolean;
  /** Open work in the class's subject that is due on this day. */
  due: Submission[];
}

export interface GridDay {
  weekday: Weekday;
  date: PlainDate;
  /** Why there is no school: the holiday's name, or that the day is out of term. */
  closedFor?: string;
  cells: GridCell[];
}

const WEEKS_AHEAD = 26;

/** This week's Monday, or next week's on a weekend that the grid does not show. */
export function currentMonday({ config }: Timetable, today: PlainDate): PlainDate {
  return addDays(mondayOf(today), weekdaysShown(config).includes(weekdayOf(today)) ? 0 : 7);
}

/** The Monday of the first such week from this Monday on. */
export function nextMondayOf(timetable: Timetable, week: Week, from: PlainDate): PlainDate {
  const mondays = Array.from({ length: WEEKS_AHEAD }, (_, ahead) => addDays(from, 7 * ahead));
  return mondays.find((monday) => weekOn(timetable, monday) === week) ?? from;
}

function areJoined(a: ClassSlot | undefined, b: ClassSlot | undefined): boolean {
  return a !== undefined && b !== undefined && isSameSubject(a.subject, b.subject);
}

export function weekView(
  timetable: Timetable,
  monday: PlainDate,
  open: readonly Submission[],
  zone: Zone,
): GridDay[] {
  const classes = classesIn(timetable, weekOn(timetable, monday));
  const midweek = Date.parse(monday) + 3 * DAY;
  const nearby = open.filter(
    ({ dueAt }) => dueAt !== null && Math.abs(Date.parse(dueAt) - midweek) < 5 * DAY,
  );

  return weekdaysShown(timetable.config).map((weekday) => {
    const date = addDays(monday, weekday - 1);
    const dueThatDay = nearby.filter(
      ({ dueAt }) => dueAt !== null && dueDateOf(dueAt, zone) === date,
    );
    const slotAt = (period: number): ClassSlot | undefined =>
      classes.find((slot) => slot.weekday === weekday && slot.period === period);

    const cells = periodsShown(timetable.config).map(({ index: period }): GridCell => {
      const slot = slotAt(period);
      return {
        weekday,
        period,
        slot,
        joinsAbove: areJoined(slot, slotAt(period - 1)),
        joinsBelow: areJoined(slot, slotAt(period + 1)),
        due: dueThatDay.filter(
          ({ subject }) => slot && subject && isSameSubject(subject, slot.subject),
        ),
      };
    });
    const closedFor = isSchoolDay(timetable, date)
      ? undefined
      : (holidayOn(timetable, date)?.name ?? 'Out of term');
    return { weekday, date, closedFor, cells };
  });
}
