import type { FocusSession } from '../records/focusSession';
import type { Submission } from '../records/submission';
import { HOUR } from '../time/units';

const MISSED_AFTER_MS = HOUR;

/** The session's state as the student sees it. "Missed" follows from the clock and is never written. */
export function sessionStatus(session: FocusSession, now: number): FocusSession['state'] {
  const isMissed =
    session.state === 'planned' && now > Date.parse(session.startAt) + MISSED_AFTER_MS;
  return isMissed ? 'missed' : session.state;
}

/** A session that has not begun stays on the plan only while its submission is open. */
export function isOnPlan(
  session: FocusSession,
  submissions: ReadonlyMap<string, Submission>,
): boolean {
  if (session.state !== 'planned') return false;
  if (session.submissionId === null) return true;
  const submission = submissions.get(session.submissionId);
  return submission?.status === 'open' && !submission.deleted;
}
