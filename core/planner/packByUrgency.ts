import { freeTimeIn } from './freeTime';
import { minutesLeftOver, packEarly, type Placement } from './packEarly';
import type { Situation } from './situation';
import type { Task } from './tasks';

/** The approximate upper bound on the minutes that breaks and unusable gap ends can cost. */
const MAX_RECOVERABLE_MINUTES = 45;
const MAX_SWAP_ATTEMPTS = 12;

function swapWithPrevious(tasks: readonly Task[], index: number): Task[] {
  return [
    ...tasks.slice(0, index - 1),
    tasks[index]!,
    tasks[index - 1]!,
    ...tasks.slice(index + 1),
  ];
}

/**
 * Packs `tasks`, which are sorted by urgency. After a small shortfall it retries with adjacent tasks
 * swapped, since the order determines where work is split and so how many breaks it needs.
 */
export function packByUrgency(tasks: readonly Task[], situation: Situation): Placement[] {
  const placements = packEarly(tasks, freeTimeIn(situation));
  const shortfallMinutes = minutesLeftOver(placements);
  if (shortfallMinutes === 0 || shortfallMinutes > MAX_RECOVERABLE_MINUTES) return placements;

  const shortfallIndex = placements.findIndex(({ left }) => left > 0);
  const stopIndex = Math.max(0, shortfallIndex - MAX_SWAP_ATTEMPTS);
  for (let index = shortfallIndex; index > stopIndex; index--) {
    const attempt = packEarly(swapWithPrevious(tasks, index), freeTimeIn(situation));
    if (minutesLeftOver(attempt) === 0) return attempt;
  }
  return placements;
}
