import type { FocusSession } from '../records/focusSession';
import { focusedMinutes } from './timer';

/** The minutes on the timer for each submission that has any, by its id. */
export function focusedBySubmission(
  sessions: readonly FocusSession[],
  now: number,
): Map<string, number> {
  const focused = new Map<string, number>();
  for (const session of sessions) {
    const id = session.submissionId;
    const minutes = focusedMinutes(session, now);
    if (id !== null && minutes > 0) focused.set(id, (focused.get(id) ?? 0) + minutes);
  }
  return focused;
}
