import { groupBy } from '../collections/groupBy';
import { memoize } from '../collections/memoize';
import type { Submission } from '../records/submission';
import { subjectKey } from '../subjects/subjectKey';
import { deadlineOf, hasDueTime, type DueAt } from '../submissions/deadline';
import type { Clock } from '../time/zone';
import type { Lesson } from '../timetable/lessons';

/**
 * Returns a function from a submission to its hand-in time. A date-only `dueAt` resolves to the
 * start of the subject's lesson on that date, if that is after `now`. For Canvas it means 23:59.
 */
export function createHandInResolver(
  lessons: readonly Lesson[],
  { now, zone }: Clock,
): (submission: Submission) => number {
  const lessonsByDate = groupBy(lessons, ({ date }) => date);
  const getEndOfDay = memoize((date: DueAt) => deadlineOf(date, zone));
  const getSubjectKey = memoize(subjectKey);

  return ({ dueAt, subject, source }) => {
    if (dueAt === null) return Infinity;
    if (hasDueTime(dueAt)) return Date.parse(dueAt);
    if (!subject || source === 'canvas') return getEndOfDay(dueAt);
    const key = getSubjectKey(subject);
    const lesson = lessonsByDate
      .get(dueAt)
      ?.find(({ slot }) => getSubjectKey(slot.subject) === key);
    return lesson && lesson.start > now ? lesson.start : getEndOfDay(dueAt);
  };
}
