import { isWorking } from '../canvas/link';
import type { CanvasLink } from '../records/canvasLink';
import type { Course } from '../records/course';
import { derivedId } from '../records/ids';
import type { Submission } from '../records/submission';
import { deadlineOf, hasDueTime, type DueAt } from '../submissions/deadline';
import type { Edit } from '../sync/edit';
import { addDays } from '../time/plainDate';
import { todayOf, type Clock } from '../time/zone';
import { matchCourses } from './courses';
import type { Reading } from './reading';
import { externalIdOf, schoolOf } from './school';
import { hostOf } from './schoolAddress';
import { addition, update, type PlacedWork, type SetByStudent } from './submissionEdits';

export const IMPORT_WINDOW_DAYS = 60;

export interface KnownRecords {
  /** Deleted ones too, so that they stay deleted. */
  submissions: readonly Submission[];
  courses: readonly Course[];
  canvasLink: CanvasLink | undefined;
  setByStudent: SetByStudent;
}

export interface ImportPlan {
  edits: Edit[];
  added: PlacedWork[];
  updated: PlacedWork[];
}

function importWindow(clock: Clock): (dueAt: DueAt | null) => boolean {
  const today = todayOf(clock);
  const lastDay = addDays(today, IMPORT_WINDOW_DAYS);
  const end = deadlineOf(lastDay, clock.zone);
  return (dueAt) => {
    if (dueAt === null) return true;
    if (!hasDueTime(dueAt)) return today <= dueAt && dueAt <= lastDay;
    return clock.now <= Date.parse(dueAt) && Date.parse(dueAt) <= end;
  };
}

/** The one rule by which work found by token, feed or file becomes submissions. */
export function planImport(reading: Reading, known: KnownRecords, clock: Clock): ImportPlan {
  const { via, hosts, source } = reading;
  const { canvasLink, submissions, setByStudent } = known;
  const school = schoolOf(reading, submissions);
  const yieldsToToken =
    via === 'calendar' &&
    canvasLink !== undefined &&
    isWorking(canvasLink, clock.now) &&
    [school, ...hosts].includes(hostOf(canvasLink.baseUrl));

  const existing = new Map(submissions.map((submission) => [submission.id, submission]));
  const isInWindow = importWindow(clock);
  const wanted = [...new Map(reading.work.map((work) => [externalIdOf(school, work.key), work]))]
    .map(([externalId, work]) => ({ id: derivedId('import', externalId), externalId, work }))
    .filter(({ id, work }) => existing.has(id) || isInWindow(work.dueAt));

  const foundCourses = wanted.flatMap(({ work }) => work.course ?? []);
  const courses = matchCourses(foundCourses, known.courses, { school, via });
  const plan: ImportPlan = { edits: courses.edits, added: [], updated: [] };

  for (const found of wanted) {
    const course = found.work.course ? courses.byKey.get(found.work.course.key) : undefined;
    const current = existing.get(found.id);
    if (course?.enabled === false || (current && (current.deleted || yieldsToToken))) continue;

    const placed = { ...found, course };
    const edits = current
      ? update(placed, current, { via, setByStudent }, clock.zone)
      : addition(placed, source, clock.now);
    if (edits.length > 0) (current ? plan.updated : plan.added).push(placed);
    plan.edits.push(...edits);
  }
  return plan;
}
