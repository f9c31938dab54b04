import type { Reminder, ReminderTarget } from '@foredue/core/reminders/reminder';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  schedule(reminder: Reminder): Promise<'scheduled' | 'denied'>;
  scheduled(): Promise<Pick<Reminder, 'id' | 'at'>[]>;
  cancel(id: string): Promise<void>;
  /** Cancels every reminder, and takes away those already shown. */
  clear(): Promise<void>;
  /** Tells of each tapped notice, the one that launched the app included. Returns its undoing. */
  onOpened(listener: (target: ReminderTarget) => void): () => void;
  /** Absent in a browser, which lets no page open its settings. */
  openSettings?: () => Promise<void>;
  /** Present where reminders come late until the student allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}
