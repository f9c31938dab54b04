import { useEffect } from 'react';
import { selectClock } from '@/store/clock/slice';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { allowExactAlarms, askForNotifications, refreshReminders } from '@/store/reminders/thunks';
import { changeSettings } from '@/store/settings/thunks';
import { useConfirm } from '../feedback/useAsk';
import { afterPaint } from './afterPaint';

/** Keeps the system's reminders true to the records, and asks for permission when first needed. */
export function useReminderUpkeep(): void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const openExactAlarmSettings = useServices().notifier?.openExactAlarmSettings;
  const records = useAppSelector((state) => state.records);
  const settings = useAppSelector((state) => state.settings);
  const clock = useAppSelector(selectClock);
  const { permission, areWanted } = useAppSelector((state) => state.reminders);

  useEffect(
    () => afterPaint(() => dispatch(refreshReminders())),
    [dispatch, records, settings.reminders, settings.studyBreak, clock],
  );

  const needsPermission =
    areWanted && permission === 'undetermined' && !settings.hasAskedForNotifications;
  useEffect(() => {
    if (needsPermission) void dispatch(askForNotifications());
  }, [dispatch, needsPermission]);

  const needsExactAlarms =
    areWanted && permission === 'granted' && !settings.hasAskedForExactAlarms;
  useEffect(() => {
    if (!needsExactAlarms || !openExactAlarmSettings) return;
    void dispatch(changeSettings({ hasAskedForExactAlarms: true }));
    void confirm({
      title: 'Get reminders on time',
      message:
        'Android can hold reminders back by several minutes, unless you allow Foredue to set alarms.',
      action: 'Allow alarms',
      cancel: 'Not now',
      isDestructive: false,
    }).then((allows) => (allows ? dispatch(allowExactAlarms()) : undefined));
  }, [confirm, dispatch, needsExactAlarms, openExactAlarmSettings]);
}
