import { tzOffset } from '@date-fns/tz/tzOffset';
import { utcDateOf, type PlainDate } from './plainDate';
import { DAY, MINUTE } from './units';
import { minutesIntoDay, type WallTime } from './wallTime';

/**
 * A time zone, as its offset from UTC in minutes at a given time. It is a function rather than a
 * name so that a phone can answer from `Date`: Hermes looks named zones up slowly and incompletely.
 */
export type Zone = (time: number) => number;

/** What a rule knows about the time. Rules never read a clock of their own. */
export interface Clock {
  now: number;
  zone: Zone;
}

export function namedZone(ianaName: string): Zone {
  return (time) => tzOffset(ianaName, new Date(time));
}

export function dateAt(time: number, zone: Zone): PlainDate {
  return utcDateOf(time + zone(time) * MINUTE);
}

export function wallTimeAt(time: number, zone: Zone): WallTime {
  return new Date(time + zone(time) * MINUTE).toISOString().slice(11, 16);
}

export function todayOf({ now, zone }: Clock): PlainDate {
  return dateAt(now, zone);
}

/** When the clocks change, a repeated time means its first pass and a skipped one moves forward. */
export function timeOf(date: PlainDate, wallTime: WallTime, zone: Zone): number {
  const asIfUtc = Date.parse(date) + minutesIntoDay(wallTime) * MINUTE;
  const offsetBefore = zone(asIfUtc - DAY);
  const offset =
    [offsetBefore, zone(asIfUtc + DAY)].find(
      (candidate) => zone(asIfUtc - candidate * MINUTE) === candidate,
    ) ?? offsetBefore;
  return asIfUtc - offset * MINUTE;
}
