import type { DayLoad } from '@foredue/core/planner/weekLoad';
import { formatMinutes } from '@foredue/core/text/duration';
import { joinFacts } from '@foredue/core/text/facts';

/** "2 h of study · 1 h free", for one day or for several together. */
export function loadText(days: readonly DayLoad[]): string {
  const sum = (count: (day: DayLoad) => number): number =>
    days.reduce((total, day) => total + count(day), 0);
  const load = sum((day) => day.loadMinutes);
  const free = sum((day) => day.freeMinutes);
  return joinFacts(
    load > 0 && `${formatMinutes(load)} of study`,
    free > 0 ? `${formatMinutes(free)} free` : 'No time free',
    days.every((day) => day.isOverMaximum) && 'Over your daily maximum',
  );
}
