import { spanOf, type Phrase } from './line';

const MINUTES = String.raw`\s?(?:m|mins?|minutes?)`;
const HOURS = String.raw`\s?(?:h|hrs?|hours?)`;
// Of a range such as "10-15 mins", the longer time counts.
const RANGE_START = String.raw`(?:\d\d?[-–])?`;

/** Matches a unit that makes the preceding number a time. Excludes the ambiguous `h` and `m`. */
export const TIME_UNIT = String.raw`(?:mins?|minutes|hrs?|hours?|[ap]m)\b`;

function form(source: string): RegExp {
  return new RegExp(String.raw`(?<![\w./-])${source}\b`, 'g');
}

const FORMS: [RegExp, (first: number, second: number) => number][] = [
  [form(String.raw`${RANGE_START}(\d\d?(?:[.,]\d\d?)?)${HOURS}`), (hours) => hours * 60],
  [form(String.raw`(\d\d?)${HOURS}\s?(\d\d?)${MINUTES}`), (hours, extra) => hours * 60 + extra],
  [form(String.raw`(\d)h([0-5]\d)`), (hours, extra) => hours * 60 + extra],
  // "400m" is a race.
  [form(String.raw`(?!\d00m\b)${RANGE_START}(\d{1,3})${MINUTES}`), (minutes) => minutes],
  [form(`(?:half|1/2)(?: an)?${HOURS}`), () => 30],
  [form('(?:an|one) (?:hr|hour)'), () => 60],
  [form('two (?:hrs|hours)'), () => 120],
  [form('three (?:hrs|hours)'), () => 180],
  [form('four (?:hrs|hours)'), () => 240],
  [form('(?:an )?hour and a half'), () => 90],
];

/** Lengths of time, in minutes: "45m", "1h30", "1.5 hours", "half an hour". */
export function findDurations(line: string): Phrase<number>[] {
  return FORMS.flatMap(([pattern, toMinutes]) =>
    [...line.matchAll(pattern)].map((match) => {
      const [, first = '', second] = match;
      const value = Math.round(toMinutes(Number(first.replace(',', '.')), Number(second)));
      return { ...spanOf(match), value, isAmbiguous: true };
    }),
  );
}
