import { focusedBySubmission } from '../focus/focusedBySubmission';
import type { FocusSession } from '../records/focusSession';
import type { Submission } from '../records/submission';
import { deadlineOf } from '../submissions/deadline';
import type { Zone } from '../time/zone';
import { groupBySubject } from './bySubject';
import { within, type DateRange } from './dateRange';

export interface Punctuality {
  onTime: number;
  late: number;
}

export interface EstimateCheck {
  subject: string | null;
  estimated: number;
  actual: number;
}

export function finishedIn(
  range: DateRange,
  submissions: Iterable<Submission>,
  zone: Zone,
): Submission[] {
  const isInRange = within(range, zone);
  return [...submissions].filter(
    ({ deleted, status, doneAt }) =>
      !deleted && status === 'done' && doneAt !== null && isInRange(Date.parse(doneAt)),
  );
}

/** Work without a deadline is neither on time nor late. */
export function punctualityOf(finished: readonly Submission[], zone: Zone): Punctuality {
  const verdicts = finished.flatMap(({ dueAt, doneAt }) =>
    dueAt === null || doneAt === null ? [] : Date.parse(doneAt) <= deadlineOf(dueAt, zone),
  );
  const onTime = verdicts.filter(Boolean).length;
  return { onTime, late: verdicts.length - onTime };
}

/** By subject, for the work that had both an estimate and time on the timer, whenever that was. */
export function checkEstimates(
  finished: readonly Submission[],
  sessions: readonly FocusSession[],
  now: number,
): EstimateCheck[] {
  const focused = focusedBySubmission(sessions, now);
  const checks = finished.flatMap(({ id, subject, estimateMinutes: estimated }) => {
    const actual = focused.get(id);
    return estimated && actual ? { subject, estimated, actual } : [];
  });
  return groupBySubject(checks)
    .map(({ subject, items }) => ({ subject, ...sumOfChecks(items) }))
    .sort((a, b) => b.actual - a.actual);
}

export function sumOfChecks(checks: readonly EstimateCheck[]): Omit<EstimateCheck, 'subject'> {
  return {
    estimated: checks.reduce((total, { estimated }) => total + estimated, 0),
    actual: checks.reduce((total, { actual }) => total + actual, 0),
  };
}
