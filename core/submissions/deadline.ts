import { plural } from '../text/plural';
import { toInstant } from '../time/instant';
import { addDays, daysBetween, type PlainDate } from '../time/plainDate';
import type { WallTime } from '../time/wallTime';
import { dateAt, timeOf, todayOf, wallTimeAt, type Clock, type Zone } from '../time/zone';

/** An instant or, when no time was given, a date that stays the same in every zone. */
export type DueAt = string;

export interface DueBadge {
  label: string;
  urgency: 'urgent' | 'soon' | 'calm';
}

export function hasDueTime(dueAt: DueAt): boolean {
  return dueAt.includes('T');
}

export function dueDateOf(dueAt: DueAt, zone: Zone): PlainDate {
  return hasDueTime(dueAt) ? dateAt(Date.parse(dueAt), zone) : dueAt;
}

/** The last moment at which the work is on time: a date without a time lasts to the day's end. */
export function deadlineOf(dueAt: DueAt, zone: Zone): number {
  return hasDueTime(dueAt) ? Date.parse(dueAt) : timeOf(addDays(dueAt, 1), '00:00', zone) - 1;
}

export function daysLeft(dueAt: DueAt, clock: Clock): number {
  return daysBetween(todayOf(clock), dueDateOf(dueAt, clock.zone));
}

export function dueBadge(dueAt: DueAt | null, clock: Clock): DueBadge {
  if (dueAt === null) return { label: 'No deadline', urgency: 'calm' };
  const days = daysLeft(dueAt, clock);
  if (days < 0) return { label: `Overdue ${plural(-days, 'day')}`, urgency: 'urgent' };
  const label = days === 0 ? 'Today' : plural(days, 'day');
  if (days <= 1) return { label, urgency: 'urgent' };
  return { label, urgency: days <= 3 ? 'soon' : 'calm' };
}

export function dueTimeOf(dueAt: DueAt | null, zone: Zone): WallTime | null {
  return dueAt !== null && hasDueTime(dueAt) ? wallTimeAt(Date.parse(dueAt), zone) : null;
}

export function dueAtOf(date: PlainDate, time: WallTime | null, zone: Zone): DueAt {
  return time === null ? date : toInstant(timeOf(date, time, zone));
}
