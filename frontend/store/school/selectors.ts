import { createSelector } from '@reduxjs/toolkit';
import { isWorking } from '@foredue/core/canvas/link';
import type { SchoolLinks } from '@foredue/core/imports/isLinked';
import type { KnownRecords } from '@foredue/core/imports/planImport';
import { CANVAS_LINK_ID, type CanvasLink } from '@foredue/core/records/canvasLink';
import { selectClock } from '../clock/slice';
import { liveRecords, selectRecord } from '../records/selectors';
import type { RootState } from '../state';

const selectGoogleLinks = liveRecords('googleTasksLink');

export const selectFeeds = liveRecords('calendarFeed');

export const selectCourses = createSelector([liveRecords('course')], (courses) =>
  [...courses].sort((a, b) => a.name.localeCompare(b.name)),
);

export function selectCanvasLink(state: RootState): CanvasLink | undefined {
  return selectRecord(state, 'canvasLink', CANVAS_LINK_ID);
}

export const selectSchoolLinks = createSelector(
  [selectCanvasLink, selectFeeds],
  (canvas, feeds): SchoolLinks => ({ canvas, feeds }),
);

/** A line for each link that has stopped, and empty when all is well. */
export function selectLinkProblems(state: RootState): string {
  const canvas = selectCanvasLink(state);
  const hasCanvasStopped = canvas && !isWorking(canvas, selectClock(state).now);
  return [
    hasCanvasStopped && `Canvas: ${canvas.lastError ?? 'No sync for several days'}`,
    ...selectFeeds(state).map(({ lastError }) => lastError && `School calendar: ${lastError}`),
    ...selectGoogleLinks(state).map(({ lastError }) => lastError && `Google Tasks: ${lastError}`),
  ]
    .filter(Boolean)
    .join('\n');
}

export const selectKnownRecords = createSelector(
  [(state: RootState) => state.records.submission, selectCourses, selectCanvasLink],
  (submissions, courses, canvasLink): KnownRecords => ({
    submissions: [...submissions.values()],
    courses,
    canvasLink,
    // Only the server knows who set a field, so a device leaves them all alone.
    setByStudent: () => true,
  }),
);
