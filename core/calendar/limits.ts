const MAX_MEGABYTES = 10;

export const MAX_CALENDAR_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_CALENDAR_ENTRIES = 20_000;
export const MAX_CALENDAR_ZONES = 100;

/** Its message tells the student what is wrong with the feed or file. */
export class UnreadableCalendar extends Error {}

export function checkCalendarSize(size: number): void {
  if (size > MAX_CALENDAR_BYTES) {
    throw new UnreadableCalendar(`That calendar is larger than ${MAX_MEGABYTES} MB.`);
  }
}
