import { monthOf } from '../time/month';
import { addDays, type PlainDate } from '../time/plainDate';
import { chronoDays } from './chronoDays';
import { spanOf, type Phrase } from './line';

const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';
const BARE_WEEKDAY = new RegExp(`(?<!this )\\b${WEEKDAY}$`);
const WEEKDAY_BEFORE = new RegExp(`\\b${WEEKDAY},? (?:the )?$`);
const PART_OF_DAY = /^ (?:morning|lunchtime|afternoon|evening|night)\b/;
const DAY_OF_MONTH = new RegExp(
  `(?<=\\b(?:the|due|by|on|${WEEKDAY}),? )(\\d\\d?)(?:st|nd|rd|th)\\b`,
  'g',
);
const END_OF_MONTH = /\bend of ([a-z]+)/g;
const AFTER_WEEKDAY = /^ (?:week|after next|(\d\d?))(?![\w/.:-])/;
const WEEKS_BEFORE = /\b(?:(a|one|[1-9])|two) weeks? (?:on|from) $/;

/** What students type, and chrono's words for it. */
const RESPELLINGS: [RegExp, string][] = [
  [/\b(?:tmw|tmro|tomo|tomoz|(?:to|2)mm?orr?ow?|2mrw)\b/g, 'tomorrow'],
  [/\b(?:tdy|2day)\b/g, 'today'],
  [/\b(?:tonite|2nite|2night)\b/g, 'tonight'],
  [/\b((?:this |next )?)weds\b/g, '$1wed'],
  [/\b(?:(?:the )?end of (?:the |this )?|this )(?:week|wk)\b/g, 'this friday'],
  [/\b(?:the )?end of next (?:week|wk)\b/g, 'friday next week'],
  [/\bnext wk\b/g, 'next week'],
  [/\bin (\d) wks?\b/g, 'in $1 weeks'],
  [/\bin a fortnight\b/g, 'in 2 weeks'],
  [new RegExp(`\\bnext (?:week|wk),? (?:on )?(${WEEKDAY})\\b`, 'g'), '$1 next week'],
  [new RegExp(`\\b(${WEEKDAY}) next wk\\b`, 'g'), '$1 next week'],
];

function respeltDays(line: string, today: PlainDate): Phrase<PlainDate>[] {
  return RESPELLINGS.flatMap(([pattern, respelling]) =>
    [...line.matchAll(pattern)].flatMap((match) => {
      const [phrase] = chronoDays(match[0].replace(pattern, respelling), today);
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

function endsOfMonths(line: string, today: PlainDate): Phrase<PlainDate>[] {
  return [...line.matchAll(END_OF_MONTH)].flatMap((match) => {
    const [first] = chronoDays(`1st ${match[1]}`, monthOf(today).from);
    return first?.start === 0 ? { ...first, ...spanOf(match), value: monthOf(first.value).to } : [];
  });
}

/** "Friday week", "Friday after next", and "fri 22" where the 22nd is a coming Friday. */
function laterWeekday(phrase: Phrase<PlainDate>, line: string): Phrase<PlainDate>[] {
  const { start, end, value } = phrase;
  const match = isBareWeekday(line.slice(start, end)) && AFTER_WEEKDAY.exec(line.slice(end));
  if (!match) return [];
  const dates = [0, 1, 2, 3].map((weeks) => addDays(value, 7 * weeks));
  const date = match[1] ? dates.find((one) => Number(one.slice(8)) === Number(match[1])) : dates[1];
  return date ? [{ start, end: end + match[0].length, value: date, isAmbiguous: true }] : [];
}

/** "A week on Friday", "2 weeks from today". */
function weeksLater(phrase: Phrase<PlainDate>, line: string): Phrase<PlainDate> {
  const match = WEEKS_BEFORE.exec(line.slice(0, phrase.start));
  if (!match) return phrase;
  const weeks = Number(match[1] ?? 2) || 1;
  return { ...phrase, start: match.index, value: addDays(phrase.value, 7 * weeks) };
}

/** Takes in the "fri" of "fri 22 jan" and the "morning" of "tomorrow morning". */
function widen(phrase: Phrase<PlainDate>, line: string): Phrase<PlainDate> {
  const { start, end } = phrase;
  const weekday = /\d/.test(line.slice(start, end)) && WEEKDAY_BEFORE.exec(line.slice(0, start));
  const [partOfDay = ''] = PART_OF_DAY.exec(line.slice(end)) ?? [];
  return { ...phrase, start: weekday ? weekday.index : start, end: end + partOfDay.length };
}

export function findDays(line: string, today: PlainDate, isDayFirst: boolean): Phrase<PlainDate>[] {
  return [
    ...chronoDays(line, today, isDayFirst).flatMap((day) => [day, ...laterWeekday(day, line)]),
    ...respeltDays(line, today),
    ...daysOfMonth(line, today),
    ...endsOfMonths(line, today),
  ].map((phrase) => widen(weeksLater(phrase, line), line));
}

export function isBareWeekday(words: string): boolean {
  return BARE_WEEKDAY.test(words);
}
