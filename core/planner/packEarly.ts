import type { Booking } from './bookings';
import { bookStartOf, lengthOf, roomIn, spareOn, type FreeTime, type Gap } from './freeTime';
import { sessionLength, SHORTEST_SESSION } from './sessionLength';
import type { Task } from './tasks';

export interface Placement {
  task: Task;
  sessions: Booking[];
  /** The minutes that found no room. */
  left: number;
}

export function minutesLeftOver(placements: readonly Placement[]): number {
  return placements.reduce((total, { left }) => total + left, 0);
}

/** The longest session that fits, or a shorter one if that keeps the rest of the gap usable. */
function tightLength(left: number, deadline: number, gap: Gap, free: FreeTime): number {
  const { sessionMinutes, breakMinutes } = free.preferences;
  const longest = sessionLength(left, sessionMinutes, roomIn(gap, free, deadline));
  const roomForTwo = Math.min(lengthOf(gap, deadline) - breakMinutes, spareOn(gap, free));
  const wastesRoom = longest < left && longest < roomForTwo;
  return (wastesRoom && sessionLength(left, longest, roomForTwo - SHORTEST_SESSION)) || longest;
}

/** Gives each task in turn the earliest time there is. */
export function packEarly(tasks: readonly Task[], free: FreeTime): Placement[] {
  const { gaps } = free;
  let firstOpen = 0;
  return tasks.map((task) => {
    while (firstOpen < gaps.length && roomIn(gaps[firstOpen]!, free) < SHORTEST_SESSION)
      firstOpen++;
    const sessions: Booking[] = [];
    let left = task.minutes;
    let at = left < SHORTEST_SESSION ? 0 : firstOpen;
    for (let gap = gaps[at]; gap && gap.start < task.deadline && left > 0; gap = gaps[at]) {
      const minutes = tightLength(left, task.deadline, gap, free);
      if (minutes === 0) at++;
      else sessions.push(bookStartOf(gap, free, task.submissionId, minutes));
      left -= minutes;
    }
    return { task, sessions, left };
  });
}
