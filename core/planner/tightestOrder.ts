import { freeTimeIn } from './freeTime';
import { minutesLeftOver, packEarly } from './packEarly';
import type { Situation } from './situation';
import type { Task } from './tasks';

/** About the most that breaks and unusable ends of gaps can cost. */
const NEAR_MISS_MINUTES = 45;
const TASKS_TO_TRY = 12;

/**
 * By urgency, unless that only just misses. Then two neighbours may fit the other way round, since
 * the order decides where work is cut and so how many breaks it takes.
 */
export function tightestOrder(tasks: readonly Task[], situation: Situation): readonly Task[] {
  const byUrgency = packEarly(tasks, freeTimeIn(situation));
  const missedBy = minutesLeftOver(byUrgency);
  if (missedBy === 0 || missedBy > NEAR_MISS_MINUTES) return tasks;

  const firstShort = byUrgency.findIndex(({ left }) => left > 0);
  for (let at = firstShort; at > Math.max(0, firstShort - TASKS_TO_TRY); at--) {
    const swapped = [...tasks.slice(0, at - 1), tasks[at]!, tasks[at - 1]!, ...tasks.slice(at + 1)];
    if (minutesLeftOver(packEarly(swapped, freeTimeIn(situation))) === 0) return swapped;
  }
  return tasks;
}
