import { Mutex } from 'async-mutex';
import { wantedReminders } from '@foredue/core/reminders/wantedReminders';
import { deviceClock } from '@/services/device/clock';
import { reconcile } from '@/services/notifier/reconcile';
import { reportFailure } from '../feedback/thunks';
import { selectOpenSubmissions, selectSessions } from '../records/selectors';
import { changeSettings } from '../settings/thunks';
import type { AppThunk } from '../state';
import { remindersChecked } from './slice';

const turns = new Mutex();

/** Brings the system's reminders into line with the records. Never throws. */
export function refreshReminders(): AppThunk {
  return (dispatch, getState, { notifier }) =>
    turns
      .runExclusive(async () => {
        if (!notifier) return;
        const state = getState();
        const clock = deviceClock();
        const wanted = wantedReminders(
          {
            openSubmissions: selectOpenSubmissions(state),
            submissionsById: state.records.submission,
            sessions: selectSessions(state),
            settings: state.settings.reminders,
            studyBreak: state.settings.studyBreak,
            deviceId: state.settings.deviceId,
          },
          clock,
        );
        await reconcile(notifier, wanted, clock.now);
        dispatch(
          remindersChecked({
            permission: await notifier.permission(),
            areWanted: wanted.length > 0,
          }),
        );
      })
      .catch((error: unknown) => dispatch(reportFailure(error)));
}

export function clearReminders(): AppThunk {
  return (_dispatch, _getState, { notifier }) => turns.runExclusive(() => notifier?.clear());
}

export function askForNotifications(): AppThunk {
  return async (dispatch, _, { notifier }) => {
    await notifier?.requestPermission();
    await dispatch(refreshReminders());
    await dispatch(changeSettings({ hasAskedForNotifications: true }));
  };
}

export function allowExactAlarms(): AppThunk {
  return async (dispatch, _, { notifier }) => {
    await notifier?.openExactAlarmSettings?.();
    // Reminders that were set before stay inexact until they are set again.
    await dispatch(clearReminders());
    await dispatch(refreshReminders());
  };
}
