import { spanOf, type Phrase } from './line';

const MINUTES = String.raw`\s?(?:m|mins?|minutes?)`;
const HOURS = String.raw`\s?(?:h|hrs?|hours?)`;
const DURATION = new RegExp(
  String.raw`(?<![\w./-])(?:` +
    [
      String.raw`(\d{1,2}(?:[.,]\d\d?)?|an |one )${HOURS}(?:\s?(\d\d?)${MINUTES}|(\d\d))?`,
      // "400m" is a race.
      String.raw`(?!\d+00m\b)(\d{1,3})${MINUTES}`,
      '(half) (?:an )?hour',
    ].join('|') +
    String.raw`)\b`,
  'g',
);

function minutesOf([, hours = '0', extra, tightExtra, alone, half]: RegExpExecArray): number {
  if (half) return 30;
  const wholeHours = /\d/.test(hours) ? Number(hours.replace(',', '.')) : 1;
  return Math.round(wholeHours * 60) + Number(extra ?? tightExtra ?? alone ?? 0);
}

/** Lengths of time, in minutes: "45m", "1h30", "1.5 hours", "half an hour". */
export function findDurations(line: string): Phrase<number>[] {
  return [...line.matchAll(DURATION)].map((match) => ({
    ...spanOf(match),
    value: minutesOf(match),
    isAmbiguous: true,
  }));
}
