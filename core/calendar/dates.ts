import type { DueAt } from '../submissions/deadline';
import { isInstant, toInstant } from '../time/instant';
import { isPlainDate } from '../time/plainDate';
import { namedZone, timeOf, todayOf, type Clock } from '../time/zone';
import { MAX_CALENDAR_ZONES, UnreadableCalendar } from './limits';
import { textOf, type Component, type Property } from './parse';
import { clockChangesOf } from './zoneRules';

/** Turns a wall-clock date and time, such as `2027-01-20T23:59:00`, into epoch milliseconds. */
type WallClock = (local: string) => number;

/** The calendar's own rules come first, then the zone's name, then the student's zone. */
function wallClockOf(calendar: Component, tzid: string, clock: Clock): WallClock {
  const rules = calendar[2].find(
    (child) => child[0] === 'vtimezone' && textOf(child, 'tzid') === tzid,
  );
  const changes = rules ? clockChangesOf(rules, parseInt(todayOf(clock), 10)) : [];
  const named = namedZone(tzid.toLowerCase());
  const zone = tzid !== '' && Number.isFinite(named(clock.now)) ? named : clock.zone;

  return (local) => {
    const change = changes.find(({ at }) => at <= local);
    if (change) return Date.parse(local + change.offset);
    return timeOf(local.slice(0, 10), local.slice(11, 16), zone);
  };
}

/** Reads the date properties of one calendar. The answer is null for a date that is not real. */
export function dateReader(calendar: Component, clock: Clock): (date: Property) => DueAt | null {
  const wallClocks = new Map<string, WallClock>();

  function timeIn(tzid: string, local: string): number {
    const wallClock = wallClocks.get(tzid) ?? wallClockOf(calendar, tzid, clock);
    if (wallClocks.set(tzid, wallClock).size > MAX_CALENDAR_ZONES) {
      throw new UnreadableCalendar(`That calendar has more than ${MAX_CALENDAR_ZONES} time zones.`);
    }
    return wallClock(local);
  }

  return ([, { tzid = '' }, , value]) => {
    // This is what ical.js makes of a date that isn't marked VALUE=DATE.
    const written = String(value).replace(/T::$/, '');
    if (isPlainDate(written)) return written;

    const isUtc = written.endsWith('Z');
    if (!isInstant(isUtc ? written : `${written}Z`)) return null;
    const time = isUtc ? Date.parse(written) : timeIn(tzid, written);
    return Number.isFinite(time) && isInstant(toInstant(time)) ? toInstant(time) : null;
  };
}
