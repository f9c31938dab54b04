import { getCalendars, getLocales } from 'expo-localization';
import { memoize } from '@foredue/core/collections/memoize';
import { dueDateOf, hasDueTime, type DueAt } from '@foredue/core/submissions/deadline';
import { addDays, daysBetween, type PlainDate, type Weekday } from '@foredue/core/time/plainDate';
import type { WallTime } from '@foredue/core/time/wallTime';
import { wallTimeAt } from '@foredue/core/time/zone';
import { deviceZone } from './clock';

const deviceLocale = getLocales()[0].languageTag;
export const uses24HourClock = getCalendars()[0].uses24hourClock ?? undefined;

/** Formats in the device's locale. Answers are remembered, since Intl is slow on phones. */
export function dateFormat(options: Intl.DateTimeFormatOptions): (date: PlainDate) => string {
  let format: Intl.DateTimeFormat | undefined;
  return memoize((date) => {
    format ??= new Intl.DateTimeFormat(deviceLocale, { ...options, timeZone: 'UTC' });
    return format.format(new Date(date));
  });
}

const SHORT_DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const A_SUNDAY = '2023-01-01';
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const formatDate = dateFormat(SHORT_DATE);
const formatDateWithYear = dateFormat({ ...SHORT_DATE, year: 'numeric' });
export const formatLongDate = dateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
export const formatDayAndMonth = dateFormat({ day: 'numeric', month: 'short' });

const weekdayFormats = {
  long: dateFormat({ weekday: 'long' }),
  short: dateFormat({ weekday: 'short' }),
};
const timeFormat = dateFormat({
  hour: 'numeric',
  minute: '2-digit',
  ...(uses24HourClock !== undefined && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
});

export function formatWeekday(weekday: Weekday, length: 'long' | 'short' = 'long'): string {
  return weekdayFormats[length](addDays(A_SUNDAY, weekday));
}

/** The date, with its year when that is far away. */
export function formatCalendarDay(date: PlainDate, today: PlainDate): string {
  return (Math.abs(daysBetween(today, date)) > 180 ? formatDateWithYear : formatDate)(date);
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(date: PlainDate, today: PlainDate): string {
  return NEAR_DAYS[daysBetween(today, date)] ?? formatCalendarDay(date, today);
}

export function formatDateRange(from: PlainDate, to: PlainDate): string {
  return from === to
    ? formatDayAndMonth(from)
    : `${formatDayAndMonth(from)} – ${formatDayAndMonth(to)}`;
}

export function formatWallTime(time: WallTime): string {
  return timeFormat(`${A_SUNDAY}T${time}:00Z`);
}

export function formatTime(time: number): string {
  return formatWallTime(wallTimeAt(time, deviceZone));
}

/** The day, and the time when there is one. It serves any instant as well as a deadline. */
export function formatWhen(when: DueAt, today: PlainDate, nameDay = formatDay): string {
  const day = nameDay(dueDateOf(when, deviceZone), today);
  return hasDueTime(when) ? `${day}, ${formatTime(Date.parse(when))}` : day;
}
