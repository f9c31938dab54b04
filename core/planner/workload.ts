import type { FocusSession } from '../records/focusSession';
import type { StudyPreferences } from '../records/studyPreferences';
import type { Submission } from '../records/submission';
import type { Timetable } from '../timetable/calendar';

/** The records that the planner reads, without the deleted ones. */
export interface Workload {
  submissions: ReadonlyMap<string, Submission>;
  sessions: readonly FocusSession[];
  timetable: Timetable;
  preferences: StudyPreferences;
}
