import { DAY } from './units';

/** A calendar date such as `2027-01-20`. It is the same date in every zone, and sorts as text. */
export type PlainDate = string;

/** Monday is 1 and Sunday is 7. */
export type Weekday = number;

// The pattern checks the month's range because Hermes parses month 13 as the next January.
const DATE_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Accepts the years 1900 to 2999. Any other is a typing error, such as "0027" for 2027. */
export function isPlainDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  // Date overflows 30 February into March instead of rejecting it.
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
