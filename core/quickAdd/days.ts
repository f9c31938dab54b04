import { casual, Chrono, GB, type ParsedResult } from 'chrono-node/en';
import { addDays, daysBetween, isPlainDate, type PlainDate } from '../time/plainDate';
import { spanOf, type Phrase } from './line';

// Without chrono's refiners, which would join a date to the numbers of the title beside it.
const monthFirst = new Chrono({ parsers: casual.parsers, refiners: [] });
const dayFirst = new Chrono({ parsers: GB.parsers, refiners: [] });

const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';
const BARE_WEEKDAY = new RegExp(`(?<!this )\\b${WEEKDAY}$`);
const WEEKDAY_BEFORE = new RegExp(`\\b${WEEKDAY},? (?:the )?$`);
const PART_OF_DAY = /^ (?:morning|afternoon|evening|night)\b/;
const NUMERIC = /^\d\d?[/.-]\d\d?(?:[/.-]\d+)?$/;
const DAY_OF_MONTH = new RegExp(
  `(?<=\\b(?:the|due|by|on|${WEEKDAY}),? )(\\d\\d?)(?:st|nd|rd|th)\\b`,
  'g',
);
const ALSO_IN_TITLES = /^(?:on )?(?:sat|sun|mon|weekend|yesterday|last .*|\d+\/\d+|\d+ may)$/;
const NOT_A_DEADLINE =
  /^(?:now|weekday|last night)$|^(?:for|past|after|[+-])|\b(?:ago|before|earlier|later|years?)$/;

/** What students type, and chrono's words for it. */
const RESPELLINGS: [RegExp, string][] = [
  [/\b(?:tmw|tmro|tomo|tomoz|2moro|tomm?orr?ow)\b/g, 'tomorrow'],
  [/\b((?:this |next )?)weds\b/g, '$1wed'],
  [/\b(?:(?:the )?end of (?:the |this )?week|this week)\b/g, 'this friday'],
  [/\b(?:the )?end of next week\b/g, 'friday next week'],
  [/\bin a fortnight\b/g, 'in 2 weeks'],
  [new RegExp(`\\bnext week,? (?:on )?(${WEEKDAY})\\b`, 'g'), '$1 next week'],
];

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
    const words = result.text.replace(/^[\s,(]+|[\s,)]+$/g, '');
    const value = NOT_A_DEADLINE.test(words) ? null : dateOf(result, today);
    if (value === null) return [];
    const start = result.index + result.text.indexOf(words);
    return { start, end: start + words.length, value, isAmbiguous: ALSO_IN_TITLES.test(words) };
  });
}

function respeltDays(line: string, today: PlainDate): Phrase<PlainDate>[] {
  return RESPELLINGS.flatMap(([pattern, respelling]) =>
    [...line.matchAll(pattern)].flatMap((match) => {
      const [phrase] = readWith(monthFirst, match[0].replace(pattern, respelling), today);
      return phrase ? { ...phrase, ...spanOf(match) } : [];
    }),
  );
}

/** "The 20th" is the next date with that number. */
function daysOfMonth(line: string, today: PlainDate): Phrase<PlainDate>[] {
  return [...line.matchAll(DAY_OF_MONTH)].flatMap((match) => {
    const twoMonths = Array.from({ length: 62 }, (_, days) => addDays(today, days));
    const value = twoMonths.find((date) => Number(date.slice(8)) === Number(match[1]));
    return value ? { ...spanOf(match), value, isAmbiguous: true } : [];
  });
}

/** Takes in the "fri" of "fri 22 jan" and the "morning" of "tomorrow morning". */
function widen(phrase: Phrase<PlainDate>, line: string): Phrase<PlainDate> {
  const { start, end } = phrase;
  const weekday = /\d/.test(line.slice(start, end)) && WEEKDAY_BEFORE.exec(line.slice(0, start));
  const [partOfDay = ''] = PART_OF_DAY.exec(line.slice(end)) ?? [];
  return { ...phrase, start: weekday ? weekday.index : start, end: end + partOfDay.length };
}

export function findDays(line: string, today: PlainDate, isDayFirst: boolean): Phrase<PlainDate>[] {
  const isDayFirstDate = ({ start, end }: Phrase): boolean =>
    isDayFirst && NUMERIC.test(line.slice(start, end));
  return [
    // The day-first parsers would take "jan 20" for January 2020.
    ...readWith(monthFirst, line, today).filter((phrase) => !isDayFirstDate(phrase)),
    ...readWith(dayFirst, line, today).filter(isDayFirstDate),
    ...respeltDays(line, today),
    ...daysOfMonth(line, today),
  ].map((phrase) => widen(phrase, line));
}

export function isBareWeekday(words: string): boolean {
  return BARE_WEEKDAY.test(words);
}
