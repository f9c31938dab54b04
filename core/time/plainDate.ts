import { DAY } from './units';

/** A calendar date such as `2027-01-20`. It is the same date in every zone, and sorts as text. */
export type PlainDate = string;

/** Monday is 1 and Sunday is 7. */
export type Weekday = number;

/** Years run from 1900 to 2999. Any other is a slip of the finger, such as "0027" for 2027. */
export function isPlainDate(text: string): boolean {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  // Date rolls 30 February over into March instead of refusing it.
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

export function utcDateOf(time: number): PlainDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return utcDateOf(Date.parse(date) + days * DAY);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function weekdayOf(date: PlainDate): Weekday {
  return new Date(date).getUTCDay() || 7;
}

export function mondayOf(date: PlainDate): PlainDate {
  return addDays(date, 1 - weekdayOf(date));
}
