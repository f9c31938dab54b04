import type { Reminder } from '@foredue/core/reminders/reminder';
import { HOUR } from '@foredue/core/time/units';
import type { Notifier } from './notifier';

// A reminder whose time has come is no longer wanted, but without exact alarms it can be this late.
const DELIVERY_MS = HOUR;

/** Makes the system's schedule match the wanted reminders, whatever it held or has lost. */
export async function reconcile(
  notifier: Notifier,
  wanted: readonly Reminder[],
  now: number,
): Promise<void> {
  const missing = new Map(wanted.map((reminder) => [reminder.id, reminder]));
  for (const { id, at } of await notifier.scheduled()) {
    const isBeingDelivered = at <= now && at > now - DELIVERY_MS;
    if (!missing.delete(id) && !isBeingDelivered) await notifier.cancel(id);
  }
  for (const reminder of missing.values()) {
    if ((await notifier.schedule(reminder)) === 'denied') return;
  }
}
