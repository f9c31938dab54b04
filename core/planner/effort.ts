import { groupBy } from '../collections/groupBy';
import { memoize } from '../collections/memoize';
import { focusedBySubmission } from '../focus/focusedBySubmission';
import type { Submission } from '../records/submission';
import { subjectKey } from '../subjects/subjectKey';
import { upToFive } from './sessionLength';
import type { Workload } from './workload';

export interface Effort {
  estimateMinutes: number;
  /** Any but the student's own estimate is a guess. */
  basis: 'student' | 'subject' | 'default';
  minutesLeft: number;
}

const DEFAULT_GUESS_MINUTES = 60;

/** The median, since one marathon should not inflate every later guess. */
function typical(minutes: number[]): number {
  minutes.sort((a, b) => a - b);
  const middle = (minutes.length - 1) / 2;
  const median = (minutes[Math.floor(middle)]! + minutes[Math.ceil(middle)]!) / 2;
  return upToFive(median);
}

/** Reads the student's history once, and then tells how much work any submission is. */
export function effortGauge(
  { submissions, sessions }: Pick<Workload, 'submissions' | 'sessions'>,
  now: number,
): (submission: Pick<Submission, 'id' | 'subject' | 'estimateMinutes'>) => Effort {
  const focused = focusedBySubmission(sessions, now);

  const keyOf = memoize(subjectKey);
  const finished: { key: string; minutes: number }[] = [];
  focused.forEach((minutes, id) => {
    const { status, subject, deleted } = submissions.get(id) ?? {};
    if (status === 'done' && subject && !deleted) finished.push({ key: keyOf(subject), minutes });
  });
  const bySubject = groupBy(finished, ({ key }) => key);
  const usualFor = memoize((subject: string) => {
    const history = bySubject.get(keyOf(subject));
    return history && typical(history.map(({ minutes }) => minutes));
  });

  return ({ id, subject, estimateMinutes: stated }) => {
    const usual = subject === null ? undefined : usualFor(subject);
    const estimateMinutes = stated ?? usual ?? DEFAULT_GUESS_MINUTES;
    const guessBasis = usual === undefined ? 'default' : 'subject';
    return {
      estimateMinutes,
      basis: stated === null ? guessBasis : 'student',
      minutesLeft: Math.max(0, estimateMinutes - (focused.get(id) ?? 0)),
    };
  };
}
