import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Reminder, ReminderTarget } from '@foredue/core/reminders/reminder';
import type { Notifier, Permission } from './notifier';

const CHANNEL_NAMES: Record<ReminderTarget['kind'], string> = {
  submission: 'Deadlines',
  session: 'Planned sessions',
  timer: 'Focus timer',
};
const ANDROID_12 = 31;

type NoticeData = Pick<Reminder, 'at' | 'target'>;

async function setAlarm({ id, at, title, body, target }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { at, target } satisfies NoticeData },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: target.kind,
    },
  });
}

async function scheduled(): Promise<Reminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body, data } }) => ({
    ...(data as NoticeData),
    id: identifier,
    title: title ?? '',
    body: body ?? '',
  }));
}

async function prepareAndroid(): Promise<void> {
  if (Platform.OS !== 'android') return;
  // Android 13 shows its permission prompt only once a channel exists.
  for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // A force-stop drops the alarms, while their reminders stay on the library's list.
  for (const reminder of await scheduled()) {
    if (reminder.at > Date.now()) await setAlarm(reminder);
  }
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

// Android 13 reports "denied" before it has ever asked, so the status alone will not do.
function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createSystemNotifier(): Notifier | undefined {
  // Without a handler, nothing is shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const ready = prepareAndroid();
  const permission = async (): Promise<Permission> =>
    permissionOf(await Notifications.getPermissionsAsync());

  return {
    permission,
    async requestPermission() {
      await ready;
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async schedule(reminder) {
      if ((await permission()) !== 'granted') return 'denied';
      await ready;
      await setAlarm(reminder);
      return 'scheduled';
    },
    scheduled: () => ready.then(scheduled),
    cancel: Notifications.cancelScheduledNotificationAsync,
    async clear() {
      await ready;
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onOpened(listener) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener((response.notification.request.content.data as NoticeData).target);
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
    ...(Platform.OS === 'android' && Platform.Version >= ANDROID_12 && { openExactAlarmSettings }),
  };
}
