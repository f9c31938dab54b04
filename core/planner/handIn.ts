import { memoize } from '../collections/memoize';
import type { Submission } from '../records/submission';
import { subjectKey } from '../subjects/subjectKey';
import { deadlineOf, hasDueTime, type DueAt } from '../submissions/deadline';
import type { Clock } from '../time/zone';
import type { StudyDay } from './studyDays';

/**
 * Tells when work must be ready. With a date but no time, that is its subject's lesson that day,
 * while one is still ahead. From Canvas, a bare date means 23:59.
 */
export function handInTimes(
  days: readonly StudyDay[],
  { now, zone }: Clock,
): (submission: Submission) => number {
  const lessonsOn = new Map(days.map(({ date, lessons }) => [date, lessons]));
  const endOf = memoize((date: DueAt) => deadlineOf(date, zone));
  const keyOf = memoize(subjectKey);

  return ({ dueAt, subject, source }) => {
    if (dueAt === null) return Infinity;
    if (hasDueTime(dueAt)) return Date.parse(dueAt);
    if (!subject || source === 'canvas') return endOf(dueAt);
    const lesson = lessonsOn.get(dueAt)?.find(({ slot }) => keyOf(slot.subject) === keyOf(subject));
    return lesson && lesson.start > now ? lesson.start : endOf(dueAt);
  };
}
