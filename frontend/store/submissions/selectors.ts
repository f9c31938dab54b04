import { createSelector } from '@reduxjs/toolkit';
import type { Step } from '@foredue/core/records/step';
import type { Submission } from '@foredue/core/records/submission';
import { daysLeft } from '@foredue/core/submissions/deadline';
import { selectDayClock } from '../clock/slice';
import { selectOpenSubmissions, selectSteps } from '../records/selectors';
import type { RootState } from '../state';

const NO_STEPS: Step[] = [];

const selectStepsBySubmission = createSelector([selectSteps], (steps) => {
  const inOrder = [...steps].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1),
  );
  const groups = new Map<string, Step[]>();
  for (const step of inOrder)
    groups.set(step.submissionId, [...(groups.get(step.submissionId) ?? []), step]);
  return groups;
});

export function selectStepsOf(state: RootState, submissionId: string): Step[] {
  return selectStepsBySubmission(state).get(submissionId) ?? NO_STEPS;
}

/** The sources whose titles and due dates a link still sets, and would set back if they were changed. */
export const selectLinkedSources = createSelector(
  [
    (state: RootState) => state.records.canvasLink,
    (state: RootState) => state.records.calendarFeed,
  ],
  (canvasLinks, feeds): Submission['source'][] => {
    if ([...feeds.values()].some((feed) => !feed.deleted)) return ['canvas', 'calendar'];
    return [...canvasLinks.values()].some((link) => !link.deleted) ? ['canvas'] : [];
  },
);

export const selectMovableOverdue = createSelector(
  [selectOpenSubmissions, selectDayClock, selectLinkedSources],
  (open, clock, linked) => {
    const firstOnTime = open.findIndex(
      ({ dueAt }) => dueAt === null || daysLeft(dueAt, clock) >= 0,
    );
    const overdue = firstOnTime === -1 ? open : open.slice(0, firstOnTime);
    return overdue.filter(({ source }) => !linked.includes(source));
  },
);
