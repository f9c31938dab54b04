import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { accountSlice } from './account/slice';
import { clockSlice } from './clock/slice';
import { feedbackSlice } from './feedback/slice';
import { recordsReducer } from './records/slice';
import { remindersSlice } from './reminders/slice';
import { settingsSlice } from './settings/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineSlices(
  accountSlice,
  clockSlice,
  feedbackSlice,
  remindersSlice,
  settingsSlice,
  syncSlice,
  { records: recordsReducer },
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
