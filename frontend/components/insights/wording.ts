import type { DayTotal } from '@foredue/core/insights/focusedTime';
import { formatMinutes } from '@foredue/core/text/duration';
import { plural } from '@foredue/core/text/plural';
import { dateFormat, formatDate, formatLongDate } from '@/services/device/dateFormats';

export const formatWeekdayInitial = dateFormat({ weekday: 'narrow' });

/** For sentences, in which a line must not break inside "1 h 30 min". */
export function unbrokenMinutes(minutes: number): string {
  return formatMinutes(minutes).replaceAll(' ', '\u00A0');
}

export function subjectLabel(subject: string | null): string {
  return subject ?? 'No subject';
}

/** Never 100% for what falls short of the whole. */
export function formatShare(part: number, whole: number): string {
  const percent = Math.round((100 * part) / whole);
  return `${part < whole ? Math.min(percent, 99) : percent}%`;
}

export function describeDay({ date, minutes }: DayTotal): string {
  return `${formatLongDate(date)}: ${formatMinutes(minutes)}`;
}

export function summariseDays(days: readonly DayTotal[]): string {
  const count = days.filter(({ minutes }) => minutes > 0).length;
  const best = days.reduce((most, day) => (day.minutes > most.minutes ? day : most));
  const onBest = `${unbrokenMinutes(best.minutes)} on ${formatDate(best.date)}`;
  return count === 1
    ? `You focused for ${onBest}.`
    : `You focused on ${plural(count, 'day')}. The most was ${onBest}.`;
}
