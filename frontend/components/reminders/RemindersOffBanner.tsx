import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { askForNotifications } from '@/store/reminders/thunks';
import { changeSettings } from '@/store/settings/thunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** A dismissable one stays away until a reminder has really been refused. */
export function RemindersOffBanner({ dismissable }: { dismissable?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const { permission, areWanted } = useAppSelector((state) => state.reminders);
  const { hasAskedForNotifications, hasDismissedRemindersOff } = useAppSelector(
    (state) => state.settings,
  );
  const isDenied = permission === 'denied';
  const isMissingOut = areWanted && (isDenied || hasAskedForNotifications);

  if (!notifier || permission === 'granted') return null;
  if (dismissable && (hasDismissedRemindersOff || !isMissingOut)) return null;

  const advice =
    isDenied && !notifier.openSettings
      ? 'Allow notifications for this site in your browser’s settings.'
      : 'Allow notifications to get them.';
  return (
    <Banner icon="notifications-off-outline" message={`Reminders are off. ${advice}`}>
      {dismissable && (
        <Button
          compact
          kind="plain"
          label="Dismiss"
          onPress={() => dispatch(changeSettings({ hasDismissedRemindersOff: true }))}
        />
      )}
      {!isDenied && (
        <Button
          compact
          kind="plain"
          label="Allow"
          onPress={() => dispatch(askForNotifications())}
        />
      )}
      {isDenied && notifier.openSettings && (
        <Button compact kind="plain" label="Open settings" onPress={notifier.openSettings} />
      )}
    </Banner>
  );
}
