import type { WallTime } from '../time/wallTime';

export interface ReminderTarget {
  kind: 'submission' | 'session' | 'timer';
  id: string;
}

export interface Reminder {
  /** Follows from all the rest, so a reminder that changes is another reminder. */
  id: string;
  at: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface ReminderSettings {
  sessionStart: boolean;
  timerEnd: boolean;
  eveningBefore: boolean;
  eveningTime: WallTime;
  beforeDeadline: boolean;
  leadMinutes: number;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  sessionStart: true,
  timerEnd: true,
  eveningBefore: true,
  eveningTime: '18:00',
  beforeDeadline: true,
  leadMinutes: 120,
};
