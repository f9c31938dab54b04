import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '@foredue/core/collections/groupBy';
import { isLinked } from '@foredue/core/imports/isLinked';
import type { Step } from '@foredue/core/records/step';
import { daysLeft } from '@foredue/core/submissions/deadline';
import { selectDayClock } from '../clock/slice';
import { selectOpenSubmissions, selectSteps } from '../records/selectors';
import { selectSchoolLinks } from '../school/selectors';
import type { RootState } from '../state';

const NO_STEPS: Step[] = [];

const selectStepsBySubmission = createSelector([selectSteps], (steps) => {
  const inOrder = [...steps].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1),
  );
  return groupBy(inOrder, ({ submissionId }) => submissionId);
});

export function selectStepsOf(state: RootState, submissionId: string): Step[] {
  return selectStepsBySubmission(state).get(submissionId) ?? NO_STEPS;
}

export const selectMovableOverdue = createSelector(
  [selectOpenSubmissions, selectDayClock, selectSchoolLinks],
  (open, clock, links) => {
    const firstOnTime = open.findIndex(
      ({ dueAt }) => dueAt === null || daysLeft(dueAt, clock) >= 0,
    );
    const overdue = firstOnTime === -1 ? open : open.slice(0, firstOnTime);
    return overdue.filter((submission) => !isLinked(submission, links));
  },
);
