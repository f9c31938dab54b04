import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { timeOf, todayOf, type Clock } from '@foredue/core/time/zone';
import { deviceClock, deviceZone } from '@/services/device/clock';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: deviceClock,
  reducers: { clockTicked: (_, { payload }: PayloadAction<Clock>) => payload },
  selectors: {
    /** Changes every minute, and when the app returns to the foreground. */
    selectClock: (clock) => clock,
    selectToday: createSelector([(clock: Clock) => clock], todayOf),
  },
});

export const { clockTicked } = clockSlice.actions;
export const { selectClock, selectToday } = clockSlice.selectors;

const selectMidnight = createSelector([selectClock], (clock) =>
  timeOf(todayOf(clock), '00:00', clock.zone),
);

/** The start of today, for what depends on the date alone. Changes at midnight and with the zone. */
export const selectDayClock = createSelector([selectMidnight], (now): Clock => ({
  now,
  zone: deviceZone,
}));
