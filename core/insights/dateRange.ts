import { monthOf } from '../time/month';
import { addDays, daysBetween, mondayOf, type PlainDate } from '../time/plainDate';
import { timeOf, type Zone } from '../time/zone';

export type RangeUnit = 'day' | 'week' | 'month';

/** A day, a week from Monday or a calendar month, with both ends included. */
export interface DateRange {
  unit: RangeUnit;
  from: PlainDate;
  to: PlainDate;
}

export function rangeAround(date: PlainDate, unit: RangeUnit): DateRange {
  if (unit === 'month') return { unit, ...monthOf(date) };
  if (unit === 'week') return { unit, from: mondayOf(date), to: addDays(mondayOf(date), 6) };
  return { unit, from: date, to: date };
}

export function datesIn({ from, to }: DateRange): PlainDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));
}

/** A test of whether a time falls in the range, cheap enough to run on every record. */
export function within({ from, to }: DateRange, zone: Zone): (time: number) => boolean {
  const start = timeOf(from, '00:00', zone);
  const end = timeOf(addDays(to, 1), '00:00', zone);
  return (time) => start <= time && time < end;
}
