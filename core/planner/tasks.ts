import { groupBy } from '../collections/groupBy';
import type { Submission } from '../records/submission';
import { addDays } from '../time/plainDate';
import { MINUTE } from '../time/units';
import { todayOf, type Clock } from '../time/zone';
import type { Booking } from './bookings';
import type { Effort } from './effort';
import { openSubmissions, type Workload } from './workload';

/** An open submission, as so many minutes to find before a deadline. */
export interface Task {
  submissionId: string;
  minutes: number;
  /** Infinity for work without a deadline. */
  deadline: number;
  estimateMinutes: number;
  isGuess: boolean;
}

/** Thirteen weeks hold the largest estimate twice over, at the usual daily maximum. */
const HORIZON_DAYS = 91;

/** Of work due together the shorter goes first, so that an overload leaves less of it unfinished. */
export function byUrgency(a: Task, b: Task): number {
  if (a.deadline !== b.deadline) return a.deadline < b.deadline ? -1 : 1;
  return a.estimateMinutes - b.estimateMinutes || (a.submissionId < b.submissionId ? -1 : 1);
}

/** The open submissions that are not due beyond the horizon. */
export function workInSight(workload: Workload, clock: Clock): Submission[] {
  const horizon = addDays(todayOf(clock), HORIZON_DAYS);
  return openSubmissions(workload).filter(({ dueAt, externalId, estimateMinutes }) =>
    // A school's undated items are mostly gradebook columns, such as attendance.
    dueAt === null ? externalId === null || estimateMinutes !== null : dueAt < horizon,
  );
}

export function taskOf(
  submissionId: string,
  { estimateMinutes, basis, minutesLeft }: Effort,
  deadline: number,
): Task {
  return {
    submissionId,
    minutes: minutesLeft,
    deadline,
    estimateMinutes,
    isGuess: basis !== 'student',
  };
}

/** The minutes that a task's bookings will have worked by its deadline. */
export function minutesCovered({ deadline }: Task, own: readonly Booking[]): number {
  return own.reduce((total, { start, minutesAhead }) => {
    const untilDeadline = Math.max(0, Math.floor((deadline - start) / MINUTE));
    return total + Math.min(minutesAhead, untilDeadline);
  }, 0);
}

/** The part of each task that no booking covers yet. */
export function unbooked(tasks: readonly Task[], bookings: readonly Booking[]): Task[] {
  const bySubmission = groupBy(bookings, ({ submissionId }) => submissionId);
  return tasks
    .map((task) => {
      const own = bySubmission.get(task.submissionId);
      return own ? { ...task, minutes: task.minutes - minutesCovered(task, own) } : task;
    })
    .filter(({ minutes }) => minutes > 0);
}

/** The tasks that have work left and no session ahead. */
export function withoutSessions(tasks: readonly Task[], bookings: readonly Booking[]): Task[] {
  const ahead = bookings.filter(({ minutesAhead }) => minutesAhead > 0);
  const hasSession = new Set(ahead.map(({ submissionId }) => submissionId));
  return tasks.filter(({ submissionId, minutes }) => minutes > 0 && !hasSession.has(submissionId));
}
