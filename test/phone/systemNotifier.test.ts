import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createSystemNotifier } from '@/services/notifier/systemNotifier';

jest.mock('expo-notifications', () => {
  const calls = `setNotificationHandler setNotificationChannelAsync getPermissionsAsync
    requestPermissionsAsync scheduleNotificationAsync getAllScheduledNotificationsAsync
    getLastNotificationResponse clearLastNotificationResponse addNotificationResponseReceivedListener`;
  return {
    ...jest.requireActual('expo-notifications/src/Notifications.types'),
    ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
    ...Object.fromEntries(calls.split(/\s+/).map((name) => [name, jest.fn()])),
  };
});
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exact alarms' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.foredue' } } }));

const isAndroid = Platform.OS === 'android';
const target = { kind: 'submission', id: 'essay' };
const reminder = {
  id: 'evening',
  at: Date.now() + 3_600_000,
  title: 'Essay',
  body: 'Due tomorrow',
  target,
};
const systemSays = (granted, canAskAgain) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
};

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

test('Android has its channels before permission is asked for', async () => {
  let channelsByThen;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsByThen = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  expect(await createSystemNotifier().requestPermission()).toBe('granted');
  expect(channelsByThen).toEqual(isAndroid ? ['submission', 'session', 'timer'] : []);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])(
  'without permission nothing is scheduled (can ask again: %s)',
  async (canAskAgain, permission) => {
    systemSays(false, canAskAgain);
    const notifier = createSystemNotifier();
    expect([await notifier.permission(), await notifier.schedule(reminder)]).toEqual([
      permission,
      'denied',
    ]);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  },
);

test('a reminder is scheduled on its channel, read back, and opens its item at launch', async () => {
  systemSays(true, true);
  const notifier = createSystemNotifier();
  await notifier.schedule(reminder);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ type: 'date', date: reminder.at, channelId: 'submission' });

  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifier.scheduled()).toEqual([reminder]);
  // Android may have dropped the alarm, so the next launch sets it again.
  await createSystemNotifier().scheduled();
  expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toEqual(
    isAndroid ? [request, request] : [request],
  );

  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const open = jest.fn();
  notifier.onOpened(open);
  expect(open.mock.calls).toEqual([[target]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('Android 12 and later lead to the app’s own page for exact alarms', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  await createSystemNotifier().openExactAlarmSettings?.();
  const ownPage = ['exact alarms', { data: 'package:app.foredue' }];
  expect(startActivityAsync.mock.calls).toEqual(isAndroid ? [ownPage] : []);
});
