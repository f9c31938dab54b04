import type { Booking } from './bookings';
import { proposeSessions } from './proposeSessions';
import { SHORTEST_SESSION } from './sessionLength';
import { earliestFinish } from './shortfalls';
import { withBookings, withoutBookings, type Situation } from './situation';

/** How short each task would be once the week is planned, most urgent first. */
function minutesShort(situation: Situation): number[] {
  const placements = earliestFinish(withBookings(situation, proposeSessions(situation)));
  const short = new Map(placements.map(({ task, left }) => [task.submissionId, left]));
  return situation.tasks.map(({ submissionId }) => short.get(submissionId) ?? 0);
}

/** The last task that gains something worth a move at no cost to more urgent work, or -1. */
function lastHelped(before: readonly number[], after: readonly number[]): number {
  let last = -1;
  for (const [at, short] of after.entries()) {
    const gain = before[at]! - short;
    if (gain < 0) break;
    if (gain >= SHORTEST_SESSION || (gain > 0 && short === 0)) last = at;
  }
  return last;
}

/** The planner's sessions that hold time which more urgent work is short of. */
function suspectsIn(situation: Situation): Booking[] {
  const movable = situation.bookings.filter(({ isMovable }) => isMovable);
  if (movable.length === 0) return [];
  const short = earliestFinish(situation).filter(({ left }) => left > 0);
  return movable.filter(({ submissionId, start }) => {
    const own = situation.tasks.find((task) => task.submissionId === submissionId);
    const ownDeadline = own?.deadline ?? Infinity;
    return short.some(({ task }) => start < task.deadline && task.deadline < ownDeadline);
  });
}

/** Takes every suspect out, then puts back each that can stay without undoing what was gained. */
export function sessionsInTheWay(situation: Situation): Booking[] {
  const suspects = suspectsIn(situation);
  if (suspects.length === 0) return [];

  const atBest = minutesShort(withoutBookings(situation, suspects));
  const goal = atBest.slice(0, lastHelped(minutesShort(situation), atBest) + 1);
  if (goal.length === 0) return [];

  return suspects.reduce((moving, suspect) => {
    const others = moving.filter((one) => one !== suspect);
    const short = minutesShort(withoutBookings(situation, others));
    return goal.every((least, at) => short[at]! <= least) ? others : moving;
  }, suspects);
}
