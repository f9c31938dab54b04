import { createSelector } from '@reduxjs/toolkit';
import { currentSession } from '@foredue/core/focus/timer';
import { selectSessions } from '../records/selectors';

export const selectCurrentSession = createSelector([selectSessions], currentSession);
