import type { Cell } from '@foredue/core/timetable/grid';
import { formatWeekday } from '@/services/device/dateFormats';

/** "Tuesday, period 2". */
export function cellName({ weekday, period }: Cell): string {
  return `${formatWeekday(weekday)}, period ${period}`;
}
