import { addDays, type PlainDate } from './plainDate';

function firstOfMonth(date: PlainDate): PlainDate {
  return `${date.slice(0, 8)}01`;
}

/** The first and last day of a date's month. */
export function monthOf(date: PlainDate): { from: PlainDate; to: PlainDate } {
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}
