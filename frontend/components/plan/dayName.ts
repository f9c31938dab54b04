import { daysBetween, weekdayOf, type PlainDate } from '@foredue/core/time/plainDate';
import { formatDayAndMonth, formatWeekday } from '@/services/device/dateFormats';

/** A day as it reads inside a sentence. A weekday's name is clear only within the coming week. */
export function dayName(date: PlainDate, today: PlainDate): string {
  const days = daysBetween(today, date);
  if (days < 0 || days >= 7) return formatDayAndMonth(date);
  return ['today', 'tomorrow'][days] ?? formatWeekday(weekdayOf(date));
}
