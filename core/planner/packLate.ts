import type { PlainDate } from '../time/plainDate';
import { roomIn, takeEndOf, type FreeTime } from './freeTime';
import { sessionLength } from './sessionLength';
import type { Task } from './tasks';

interface LatestStart {
  task: Task;
  /** The day of its first session, if it got any. */
  date: PlainDate | undefined;
  /** The minutes that found no room. */
  left: number;
}

/** Puts everything off for as long as it can, working back from the last deadline. */
export function packLate(tasks: readonly Task[], free: FreeTime): LatestStart[] {
  const { gaps, preferences } = free;
  const putOff = (task: Task): LatestStart => {
    let date: PlainDate | undefined;
    let left = task.minutes;
    for (let gap = gaps.at(-1); gap && left > 0; gap = gaps.at(-1)) {
      // The tasks still to come are due no later, so the time after this deadline is of no use.
      gap.end = Math.min(gap.end, task.deadline);
      const minutes = sessionLength(left, preferences.sessionMinutes, roomIn(gap, free));
      if (minutes === 0) {
        gaps.pop();
      } else {
        takeEndOf(gap, free, minutes);
        date = gap.day.date;
        left -= minutes;
      }
    }
    return { task, date, left };
  };
  return [...tasks].reverse().map(putOff).reverse();
}
