import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import type { StudyBreak } from '@foredue/core/focus/timer';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '@foredue/core/reminders/reminder';

/** Settings of this device. They are not synced. */
export interface DeviceSettings {
  deviceId: string;
  appearance: 'dark' | 'light' | 'system';
  reminders: ReminderSettings;
  studyBreak: StudyBreak | null;
  hasAskedForNotifications: boolean;
  hasAskedForExactAlarms: boolean;
  hasDismissedRemindersOff: boolean;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): DeviceSettings => ({
    deviceId: randomUUID(),
    appearance: 'dark',
    reminders: DEFAULT_REMINDER_SETTINGS,
    studyBreak: null,
    hasAskedForNotifications: false,
    hasAskedForExactAlarms: false,
    hasDismissedRemindersOff: false,
  }),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<DeviceSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
