import { utcDateOf, type PlainDate } from '../time/plainDate';
import { DAY } from '../time/units';
import { propertyOf, textOf, type Component } from './parse';

// ical.js expands a zone's rules from their first year without any bound, so a few lines can
// keep it busy for hours. Deadlines only need the clock changes of the years around now.
const YEARS_AROUND_NOW = [-2, -1, 0, 1, 2, 3];
const MAX_CLOCK_CHANGES = 200;
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

interface YearlyRule {
  bymonth?: number;
  byday?: string | string[];
  bymonthday?: number | number[];
  until?: string;
}

export interface ClockChange {
  /** The wall-clock date and time at which it happens, which sorts as text. */
  at: string;
  /** The offset from then on, such as `-05:00`. */
  offset: string;
}

/** "The second Sunday", "the last Sunday" and "the Sunday among these days" each name a week. */
function dateOfChange(year: number, { bymonth, byday, bymonthday }: YearlyRule): PlainDate | null {
  const [, ordinal, weekday] = /^([+-]?[1-5])?([A-Z]{2})$/.exec(String(byday)) ?? [];
  const [firstDay = NaN] = ordinal ? [Number(ordinal) * 7 - 6] : [bymonthday].flat();
  const weekStart =
    Number(ordinal) < 0
      ? Date.UTC(year, Number(bymonth), Number(ordinal) * 7 + 1)
      : Date.UTC(year, Number(bymonth) - 1, firstDay);
  if (Number.isNaN(weekStart)) return null;

  const wait = weekday ? (WEEKDAYS.indexOf(weekday) - new Date(weekStart).getUTCDay() + 7) % 7 : 0;
  return utcDateOf(weekStart + wait * DAY);
}

function onsetsOf(observance: Component, thisYear: number): string[] {
  const start = textOf(observance, 'dtstart');
  const listed = observance[1].flatMap(([name, , , ...dates]) => (name === 'rdate' ? dates : []));
  const rule = (propertyOf(observance, 'rrule')?.[3] ?? {}) as YearlyRule;
  const { until = '9999-12-31' } = rule;

  const ruled = YEARS_AROUND_NOW.flatMap((distance) => {
    const date = dateOfChange(Math.min(thisYear, parseInt(until, 10)) + distance, rule);
    return date ? date + start.slice(10) : [];
  }).filter((onset) => onset > start && onset.slice(0, 7) <= until.slice(0, 7));

  return [start, ...listed.map(String), ...ruled];
}

/** The clock changes that a VTIMEZONE describes, latest first. */
export function clockChangesOf([, , observances]: Component, thisYear: number): ClockChange[] {
  return observances
    .flatMap((observance) => {
      const offset = textOf(observance, 'tzoffsetto').slice(0, 6);
      return onsetsOf(observance, thisYear).map((at) => ({ at, offset }));
    })
    .sort((a, b) => (a.at < b.at ? 1 : -1))
    .slice(0, MAX_CLOCK_CHANGES);
}
