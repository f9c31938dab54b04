import { createSelector } from '@reduxjs/toolkit';
import type { QuickAddContext } from '@foredue/core/quickAdd/parseQuickAdd';
import { writesDayFirst } from '@/services/device/dateOrder';
import { selectClock } from '../clock/slice';
import { selectSubjects, selectTimetable } from '../records/selectors';

export const selectQuickAddContext = createSelector(
  [selectClock, selectSubjects, selectTimetable],
  (clock, subjects, timetable): QuickAddContext => ({
    clock,
    subjects,
    timetable,
    isDayFirst: writesDayFirst(),
  }),
);
