import type { Reminder, ReminderTarget } from '@foredue/core/reminders/reminder';
import { MINUTE } from '@foredue/core/time/units';
import type { Notifier, Permission } from './notifier';

const permissionOf = (answer: NotificationPermission): Permission =>
  answer === 'default' ? 'undetermined' : answer;

/**
 * A page cannot leave a schedule with the browser, so notices fire only while it is open. They go
 * through the service worker, which is the only way on Android, and it reports taps back.
 */
export function createSystemNotifier(): Notifier | undefined {
  if (!('Notification' in window && 'serviceWorker' in navigator)) return undefined;
  const waiting = new Map<string, Reminder>();

  async function showWhenDue(reminder: Reminder): Promise<void> {
    const { id, at, title, body, target } = reminder;
    if (waiting.get(id) !== reminder) return;
    if (Date.now() < at) {
      // In short hops, because a timeout stands still while a laptop sleeps.
      setTimeout(() => void showWhenDue(reminder), Math.min(at - Date.now(), MINUTE));
      return;
    }
    waiting.delete(id);
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, { body, tag: id, data: target, icon: '/icon-192.png' });
  }

  return {
    permission: () => Promise.resolve(permissionOf(Notification.permission)),
    requestPermission: async () => permissionOf(await Notification.requestPermission()),
    async schedule(reminder) {
      if (Notification.permission !== 'granted') return 'denied';
      waiting.set(reminder.id, reminder);
      await showWhenDue(reminder);
      return 'scheduled';
    },
    scheduled: () => Promise.resolve([...waiting.values()]),
    cancel: (id) => Promise.resolve(void waiting.delete(id)),
    async clear() {
      waiting.clear();
      const worker = await navigator.serviceWorker.getRegistration();
      for (const notice of (await worker?.getNotifications()) ?? []) notice.close();
    },
    onOpened(listener) {
      const open = ({ data }: MessageEvent<{ opened?: ReminderTarget }>): void => {
        if (data.opened) listener(data.opened);
      };
      navigator.serviceWorker.addEventListener('message', open);
      return () => navigator.serviceWorker.removeEventListener('message', open);
    },
  };
}
