import type { Cell } from '@foredue/core/timetable/grid';
import type { GridDay } from '@foredue/core/timetable/weekView';
import { formatDateRange, formatWeekday } from '@/services/device/dateFormats';

/** "Tuesday, period 2". */
export function cellName({ weekday, period }: Cell): string {
  return `${formatWeekday(weekday)}, period ${period}`;
}

export const WEEKS = [
  { label: 'Week A', value: 'A' },
  { label: 'Week B', value: 'B' },
] as const;

export function formatDaySpan([first, ...rest]: GridDay[]): string | undefined {
  return first && formatDateRange(first.date, (rest.at(-1) ?? first).date);
}
