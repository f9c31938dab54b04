import type { FocusSession } from '../records/focusSession';
import type { StudyPreferences } from '../records/studyPreferences';
import type { Submission } from '../records/submission';
import type { Timetable } from '../timetable/timetable';

/** The records that the planner reads. */
export interface Workload {
  /** By id. These alone may include deleted records. */
  submissions: ReadonlyMap<string, Submission>;
  sessions: readonly FocusSession[];
  timetable: Timetable;
  preferences: StudyPreferences;
}

export function openSubmissions({ submissions }: Workload): Submission[] {
  return [...submissions.values()].filter(({ status, deleted }) => status === 'open' && !deleted);
}
