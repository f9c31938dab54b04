import { perRecord } from '../records/perRecord';
import type { Submission } from '../records/submission';
import type { Zone } from '../time/zone';
import { deadlineOf } from './deadline';

type Order = (submissions: readonly Submission[]) => Submission[];

/** Remembers each submission's rank, so that sorting again after one edit parses one date. */
function orderBy(rankOf: (submission: Submission) => number): Order {
  const ranked = perRecord((submission: Submission) => ({
    submission,
    rank: rankOf(submission),
    created: Date.parse(submission.createdAt),
  }));
  return (submissions) =>
    submissions
      .map(ranked)
      .sort(
        (a, b) =>
          a.rank - b.rank || a.created - b.created || (a.submission.id < b.submission.id ? -1 : 1),
      )
      .map(({ submission }) => submission);
}

/** Earliest deadline first, then those without one in order of creation. */
export function deadlineOrder(zone: Zone): Order {
  return orderBy(({ dueAt }) => (dueAt === null ? Number.MAX_VALUE : deadlineOf(dueAt, zone)));
}

export const lastDoneFirst = orderBy(({ doneAt, updatedAt }) => -Date.parse(doneAt ?? updatedAt));
