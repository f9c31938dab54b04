import type { FocusSession } from '../records/focusSession';
import type { Submission } from '../records/submission';
import type { Clock } from '../time/zone';
import { rangeAround, type DateRange } from './dateRange';
import {
  checkEstimates,
  finishedIn,
  punctualityOf,
  type EstimateCheck,
  type Punctuality,
} from './finishedWork';
import { focusedTime, type FocusedTime } from './focusedTime';

interface InsightRecords {
  sessions: readonly FocusSession[];
  /** By id, with the deleted ones. */
  submissions: ReadonlyMap<string, Submission>;
  weeklyGoalMinutes: number;
}

export interface GoalProgress {
  minutes: number;
  target: number;
}

export interface Insights {
  focus: FocusedTime;
  /** A day shows its week's progress, and a month asks for as many weeks as it is long. */
  goal: GoalProgress;
  punctuality: Punctuality;
  estimates: EstimateCheck[];
}

function targetFor(days: number, weeklyMinutes: number): number {
  if (days === 7) return weeklyMinutes;
  const hours = Math.round((weeklyMinutes * days) / 7 / 60);
  return hours * 60;
}

export function insightsFor(range: DateRange, records: InsightRecords, clock: Clock): Insights {
  const { sessions, submissions, weeklyGoalMinutes } = records;
  const focusIn = (dates: DateRange): FocusedTime =>
    focusedTime(dates, sessions, submissions, clock);
  const focus = focusIn(range);
  const { minutes, days } = range.unit === 'day' ? focusIn(rangeAround(range.from, 'week')) : focus;
  const finished = finishedIn(range, submissions.values(), clock.zone);
  return {
    focus,
    goal: { minutes, target: targetFor(days.length, weeklyGoalMinutes) },
    punctuality: punctualityOf(finished, clock.zone),
    estimates: checkEstimates(finished, sessions, clock.now),
  };
}
