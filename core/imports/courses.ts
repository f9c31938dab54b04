import { MAX_COURSE_NAME_LENGTH, type Course } from '../records/course';
import { withDefaults } from '../records/defaults';
import { derivedId } from '../records/ids';
import { MAX_SUBJECT_LENGTH, type Submission } from '../records/submission';
import type { Edit } from '../sync/edit';
import { TIME_ZERO } from '../time/instant';
import type { FoundCourse, Reading } from './reading';
import { shorten } from './shorten';

export function subjectOfCourse({ name, subject }: Course): string {
  return subject ?? shorten(name, MAX_SUBJECT_LENGTH);
}

/** The record of each course found, by its key, and the edits that add or rename them. */
export function matchCourses(
  found: readonly FoundCourse[],
  known: readonly Course[],
  { school, via }: { school: string; via: Reading['via'] },
): { byKey: Map<string, Course>; edits: Edit[] } {
  const byId = new Map(known.map((course) => [course.id, course]));
  const byKey = new Map<string, Course>();
  const edits: Edit[] = [];

  for (const { key, name: foundName } of found) {
    if (byKey.has(key)) continue;
    const id = derivedId('course', school, key);
    const current = byId.get(id);
    // A calendar knows a Canvas course only by its code, which must not replace its name.
    const name =
      current && via === 'calendar' ? current.name : shorten(foundName, MAX_COURSE_NAME_LENGTH);
    if (name === '') continue;
    byKey.set(key, withDefaults('course', id, { ...current, name }));
    if (name !== current?.name) {
      edits.push({ entity: 'course', id, fields: { name }, stamp: TIME_ZERO });
    }
  }
  return { byKey, edits };
}

/** Gives a course another subject. Its work follows, unless the student filed it elsewhere. */
export function mapCourse(
  course: Course,
  subject: string | null,
  submissions: readonly Submission[],
): Edit[] {
  const before = subjectOfCourse(course);
  const fields = { subject: subjectOfCourse({ ...course, subject }) };
  return [
    { entity: 'course', id: course.id, fields: { subject } },
    ...submissions
      .filter((work) => work.courseId === course.id && work.subject === before)
      .map(({ id }): Edit => ({ entity: 'submission', id, fields })),
  ];
}
