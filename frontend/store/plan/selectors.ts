import { createSelector } from '@reduxjs/toolkit';
import { agendaOf } from '@foredue/core/planner/agenda';
import { effortGauge } from '@foredue/core/planner/effort';
import { mendFor } from '@foredue/core/planner/mend';
import { outlookFor } from '@foredue/core/planner/outlook';
import { planWeek } from '@foredue/core/planner/planWeek';
import { remediesFor } from '@foredue/core/planner/remedies';
import { weekLoad } from '@foredue/core/planner/weekLoad';
import type { Workload } from '@foredue/core/planner/workload';
import { selectClock } from '../clock/slice';
import { selectSessions, selectStudyPreferences, selectTimetable } from '../records/selectors';
import type { RootState } from '../state';

export const selectWorkload = createSelector(
  [
    (state: RootState) => state.records.submission,
    selectSessions,
    selectTimetable,
    selectStudyPreferences,
  ],
  (submissions, sessions, timetable, preferences): Workload => ({
    submissions,
    sessions,
    timetable,
    preferences,
  }),
);

export const selectOutlook = createSelector([selectWorkload, selectClock], outlookFor);
export const selectAgenda = createSelector([selectWorkload, selectClock], agendaOf);
export const selectWeekLoad = createSelector([selectWorkload, selectClock], weekLoad);
export const selectWeekPlan = createSelector([selectWorkload, selectClock], planWeek);
export const selectMend = createSelector([selectWorkload, selectClock], mendFor);

export const selectEffortGauge = createSelector(
  [selectWorkload, selectClock],
  (workload, { now }) => effortGauge(workload, now),
);

export const selectRemedies = createSelector(
  [(_: RootState, submissionId: string) => submissionId, selectWorkload, selectClock],
  remediesFor,
);
