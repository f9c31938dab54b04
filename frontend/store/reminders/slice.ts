import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission } from '@/services/notifier/notifier';

interface RemindersState {
  permission: Permission;
  /** Whether the records call for any reminder. Until they do, nobody is asked for anything. */
  areWanted: boolean;
}

const initialState: RemindersState = { permission: 'undetermined', areWanted: false };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: { remindersChecked: (_, { payload }: PayloadAction<RemindersState>) => payload },
});

export const { remindersChecked } = remindersSlice.actions;
