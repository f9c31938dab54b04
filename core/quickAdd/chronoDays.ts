import { casual, Chrono, GB, type ParsedResult } from 'chrono-node/en';
import { addDays, daysBetween, isPlainDate, type PlainDate } from '../time/plainDate';
import type { Phrase } from './line';

// Without chrono's refiners, which would join a date to the numbers of the title beside it.
const monthFirst = new Chrono({ parsers: casual.parsers, refiners: [] });
const dayFirst = new Chrono({ parsers: GB.parsers, refiners: [] });

const NUMERIC = /^\d\d?[/.-]\d\d?(?:[/.-]\d+)?$/;
const ALSO_IN_TITLES = /^(?:sat|sun|mon|weekend|yesterday|last .*|\d+\/\d+|\d+ may)$/;
const NOT_A_DEADLINE =
  /^(?:now|weekday|last night)$|^(?:for|past|after|[+-])|\b(?:ago|before|earlier|later|years?)$/;

/** Dates outside this range are the title's, as in "6 June 1944". */
const PLAUSIBLE_DAYS = { from: -366, to: 5 * 366 };

/** The date that a result names, taken forwards where it leaves the week or the year open. */
function dateOf({ start, text }: ParsedResult, today: PlainDate): PlainDate | null {
  if (!start.isCertain('day') && !start.isCertain('weekday')) return null;
  const inYear = (year: number | null): PlainDate =>
    [year, start.get('month'), start.get('day')].map((n) => String(n).padStart(2, '0')).join('-');

  if (start.isCertain('day') && !start.isCertain('year')) {
    const thisYear = Number(today.slice(0, 4));
    const dates = [inYear(thisYear), inYear(thisYear + 1)];
    return dates.find((date) => isPlainDate(date) && date >= today) ?? null;
  }
  const date = inYear(start.get('year'));
  if (!isPlainDate(date)) return null;
  const days = daysBetween(today, date);
  if (days < 0 && !start.isCertain('day') && !text.includes('last')) return addDays(date, 7);
  return days >= PLAUSIBLE_DAYS.from && days <= PLAUSIBLE_DAYS.to ? date : null;
}

function readWith(chrono: Chrono, line: string, today: PlainDate): Phrase<PlainDate>[] {
  const reference = { instant: new Date(`${today}T12:00Z`), timezone: 0 };
  return chrono.parse(line, reference).flatMap((result) => {
    const words = result.text.replace(/^[\s,(]*(?:on )?|[\s,)]+$/g, '');
    const value = NOT_A_DEADLINE.test(words) ? null : dateOf(result, today);
    if (value === null) return [];
    const start = result.index + result.text.indexOf(words);
    return { start, end: start + words.length, value, isAmbiguous: ALSO_IN_TITLES.test(words) };
  });
}

/** Every reading of a day that chrono finds, overlapping ones included. */
export function chronoDays(
  line: string,
  today: PlainDate,
  isDayFirst = false,
): Phrase<PlainDate>[] {
  const days = readWith(monthFirst, line, today);
  if (!isDayFirst) return days;
  // Only for numeric dates: the day-first parsers would take "jan 20" for January 2020.
  const isNumeric = ({ start, end }: Phrase): boolean => NUMERIC.test(line.slice(start, end));
  return [
    ...days.filter((day) => !isNumeric(day)),
    ...readWith(dayFirst, line, today).filter(isNumeric),
  ];
}
