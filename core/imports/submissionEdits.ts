import type { Course } from '../records/course';
import type { Patch } from '../records/entities';
import { MAX_TITLE_LENGTH, type Submission } from '../records/submission';
import { deadlineOf, type DueAt } from '../submissions/deadline';
import type { Edit } from '../sync/edit';
import { TIME_ZERO, toInstant } from '../time/instant';
import { MINUTE } from '../time/units';
import type { Zone } from '../time/zone';
import { subjectOfCourse } from './courses';
import type { FoundWork, Reading } from './reading';
import { shorten } from './shorten';

/** Work that was found, with the place that it has among the student's records. */
export interface PlacedWork {
  id: string;
  externalId: string;
  work: FoundWork;
  course: Course | undefined;
}

export type SetByStudent = (submission: Submission, field: 'status' | 'subject') => boolean;

type Fields = Patch<'submission'>;

/** The school's fields compete as of now. The rest yield to anything that the student does. */
function editsOf(id: string, generated: Fields, schoolOwned: Fields): Edit[] {
  const edits: Edit[] = [
    { entity: 'submission', id, fields: generated, stamp: TIME_ZERO },
    { entity: 'submission', id, fields: schoolOwned },
  ];
  return edits.filter(({ fields }) => Object.keys(fields).length > 0);
}

export function titleOf(work: FoundWork): string {
  return shorten(work.title, MAX_TITLE_LENGTH) || 'Untitled';
}

function statusOf({ progress }: FoundWork): Pick<Submission, 'status' | 'doneAt'> {
  return progress?.done
    ? { status: 'done', doneAt: progress.at }
    : { status: 'open', doneAt: null };
}

// Canvas's feed drops the seconds, and writes 23:59 as a bare date. Neither is a move.
function minuteOf(dueAt: DueAt | null, zone: Zone): number | null {
  return dueAt === null ? null : Math.floor(deadlineOf(dueAt, zone) / MINUTE);
}

export function addition(placed: PlacedWork, source: Reading['source'], now: number): Edit[] {
  const { id, externalId, work, course } = placed;
  const schoolOwned = { title: titleOf(work), dueAt: work.dueAt };
  const generated = {
    ...schoolOwned,
    ...statusOf(work),
    ...(course && { courseId: course.id, subject: subjectOfCourse(course) }),
    source,
    externalId,
    externalUrl: work.url,
    createdAt: toInstant(now),
  };
  return editsOf(id, generated, schoolOwned);
}

/** No edits when the submission is already as the school has it. */
export function update(
  { id, work, course }: PlacedWork,
  current: Submission,
  { via, setByStudent }: { via: Reading['via']; setByStudent: SetByStudent },
  zone: Zone,
): Edit[] {
  const title = titleOf(work);
  const { dueAt } = work;
  const progress = statusOf(work);
  const subject = course ? subjectOfCourse(course) : current.subject;

  const hasMoved =
    dueAt !== current.dueAt &&
    (via === 'token' || minuteOf(dueAt, zone) !== minuteOf(current.dueAt, zone));
  const hasProgressed = work.progress !== undefined && progress.status !== current.status;
  return editsOf(
    id,
    {
      ...(hasProgressed && !setByStudent(current, 'status') && progress),
      ...(subject !== current.subject && !setByStudent(current, 'subject') && { subject }),
    },
    { ...(title !== current.title && { title }), ...(hasMoved && { dueAt }) },
  );
}
