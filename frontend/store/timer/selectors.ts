import { createSelector } from '@reduxjs/toolkit';
import { currentSession, type StudyBreak } from '@foredue/core/focus/timer';
import { selectClock } from '../clock/slice';
import { selectSessions } from '../records/selectors';
import type { RootState } from '../state';

export const selectCurrentSession = createSelector([selectSessions], currentSession);

/** Returns the stored break until the first clock tick after its `endsAt`. */
export function selectActiveBreak(state: RootState): StudyBreak | null {
  const { studyBreak } = state.settings;
  return studyBreak && studyBreak.endsAt > selectClock(state).now ? studyBreak : null;
}
