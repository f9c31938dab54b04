import { groupBy } from '../collections/groupBy';
import { memoize } from '../collections/memoize';
import type { Submission } from '../records/submission';
import { isSameSubject } from '../subjects/subjectKey';
import { deadlineOf, hasDueTime, type DueAt } from '../submissions/deadline';
import { addDays, type PlainDate } from '../time/plainDate';
import { MINUTE } from '../time/units';
import { todayOf, type Clock } from '../time/zone';
import type { Booking } from './bookings';
import { effortGauge } from './effort';
import type { StudyDay } from './studyDays';
import { openSubmissions, type Workload } from './workload';

/** An open submission, as so many minutes to find before a deadline. */
export interface Task {
  submissionId: string;
  minutes: number;
  /** Infinity for work without a deadline. */
  deadline: number;
  estimateMinutes: number;
  isGuess: boolean;
  /** Set for work that has a due date but no time, which a lesson that day may collect. */
  handIn?: { subject: string; date: PlainDate };
}

/** Thirteen weeks hold the largest estimate twice over, at the usual daily maximum. */
const HORIZON_DAYS = 91;

/** Of work due together the shorter goes first, so that an overload leaves less of it unfinished. */
export function byUrgency(a: Task, b: Task): number {
  if (a.deadline !== b.deadline) return a.deadline < b.deadline ? -1 : 1;
  return a.estimateMinutes - b.estimateMinutes || (a.submissionId < b.submissionId ? -1 : 1);
}

/** From Canvas, a bare date means 23:59. */
function handInOf({ subject, dueAt, source }: Submission): Task['handIn'] {
  if (!subject || !dueAt || hasDueTime(dueAt) || source === 'canvas') return undefined;
  return { subject, date: dueAt };
}

/** Brings a deadline forward to the lesson that will collect the work, while that is still ahead. */
export function dueInClass(task: Task, days: readonly StudyDay[], now: number): Task {
  const { handIn } = task;
  const day = handIn && days.find(({ date }) => date === handIn.date);
  const lesson = day && day.lessons.find(({ slot }) => isSameSubject(slot.subject, handIn.subject));
  return lesson && lesson.start > now ? { ...task, deadline: lesson.start } : task;
}

/** The work left on each open submission that is not due beyond the horizon, most urgent first. */
export function tasksOf(workload: Workload, clock: Clock): Task[] {
  const horizon = addDays(todayOf(clock), HORIZON_DAYS);
  const effortOf = effortGauge(workload, clock.now);
  const deadlineFor = memoize((dueAt: DueAt) => deadlineOf(dueAt, clock.zone));
  return (
    openSubmissions(workload)
      // A school's undated items are mostly gradebook columns, such as attendance.
      .filter(({ dueAt, externalId, estimateMinutes }) =>
        dueAt === null ? externalId === null || estimateMinutes !== null : dueAt < horizon,
      )
      .map((submission) => {
        const { estimateMinutes, basis, minutesLeft } = effortOf(submission);
        return {
          submissionId: submission.id,
          minutes: minutesLeft,
          deadline: submission.dueAt === null ? Infinity : deadlineFor(submission.dueAt),
          estimateMinutes,
          isGuess: basis !== 'student',
          handIn: handInOf(submission),
        };
      })
      .sort(byUrgency)
  );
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
