import { packByUrgency } from './packByUrgency';
import type { Placement } from './packEarly';
import type { Situation } from './situation';
import { unbooked } from './tasks';

export interface Shortfall {
  submissionId: string;
  /** The work for which there is no room before the deadline. */
  minutes: number;
  /** Whether it is short on the student's own estimates alone. Only then is it an alarm. */
  isCertain: boolean;
}

/** All the work that has no session yet, done as soon as it can be. */
export function earliestFinish(situation: Situation): Placement[] {
  const tasks = unbooked(situation.tasks, situation.bookings);
  return packByUrgency(tasks, situation);
}

function withoutGuesses(situation: Situation): Situation {
  const tasks = situation.tasks.filter(({ isGuess }) => !isGuess);
  const stated = new Set<string | null>(tasks.map(({ submissionId }) => submissionId));
  const bookings = situation.bookings.filter(
    ({ isMovable, submissionId }) => !isMovable || stated.has(submissionId),
  );
  return { ...situation, tasks, bookings };
}

export function shortfallsIn(
  situation: Situation,
  placements = earliestFinish(situation),
): Shortfall[] {
  const short = placements.filter(({ left }) => left > 0);
  if (short.length === 0) return [];
  const certain = new Set(
    earliestFinish(withoutGuesses(situation))
      .filter(({ left }) => left > 0)
      .map(({ task }) => task.submissionId),
  );
  return short.map(({ task: { submissionId }, left }) => ({
    submissionId,
    minutes: left,
    isCertain: certain.has(submissionId),
  }));
}
