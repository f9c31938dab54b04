import type { Submission } from '../records/submission';
import type { Zone } from '../time/zone';
import { deadlineOf } from './deadline';

function sortedBy(
  submissions: readonly Submission[],
  rankOf: (submission: Submission) => number,
): Submission[] {
  return submissions
    .map((submission) => ({
      submission,
      rank: rankOf(submission),
      created: Date.parse(submission.createdAt),
    }))
    .sort(
      (a, b) =>
        a.rank - b.rank || a.created - b.created || (a.submission.id < b.submission.id ? -1 : 1),
    )
    .map(({ submission }) => submission);
}

/** Earliest deadline first, then those without one in order of creation. */
export function inDeadlineOrder(submissions: readonly Submission[], zone: Zone): Submission[] {
  return sortedBy(submissions, ({ dueAt }) =>
    dueAt === null ? Number.MAX_VALUE : deadlineOf(dueAt, zone),
  );
}

export function lastDoneFirst(submissions: readonly Submission[]): Submission[] {
  return sortedBy(submissions, ({ doneAt, updatedAt }) => -Date.parse(doneAt ?? updatedAt));
}
