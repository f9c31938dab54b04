import type { StudyPreferences } from '../records/studyPreferences';
import { daysBetween } from '../time/plainDate';
import { dateAt, todayOf, type Clock } from '../time/zone';
import { bookingsOf, type Booking, type SessionBooking } from './bookings';
import { studyDays, WEEK_DAYS, type StudyDay } from './studyDays';
import { byUrgency, dueInClass, tasksOf, type Task } from './tasks';
import type { Workload } from './workload';

/** A workload, read once into the planner's terms. A changed copy of it asks "what if?". */
export interface Situation<B extends Booking = Booking> {
  clock: Clock;
  preferences: StudyPreferences;
  /** Work with a deadline ahead, most urgent first. */
  tasks: readonly Task[];
  overdue: readonly Task[];
  undated: readonly Task[];
  /** From today to the last deadline, and at least a week. */
  days: readonly StudyDay[];
  bookings: readonly B[];
}

export function situationOf(workload: Workload, clock: Clock): Situation<SessionBooking> {
  const all = tasksOf(workload, clock);
  const tasks = all.filter(({ deadline }) => deadline > clock.now && deadline < Infinity);
  const lastDate = dateAt(tasks.at(-1)?.deadline ?? clock.now, clock.zone);
  const dayCount = Math.max(WEEK_DAYS, daysBetween(todayOf(clock), lastDate) + 1);
  const days = studyDays(workload, dayCount, clock);
  return {
    clock,
    preferences: workload.preferences,
    tasks: tasks.map((task) => dueInClass(task, days, clock.now)).sort(byUrgency),
    overdue: all.filter(({ deadline }) => deadline <= clock.now),
    undated: all.filter(({ deadline }) => deadline === Infinity),
    days,
    bookings: bookingsOf(workload, clock),
  };
}

export function withBookings(situation: Situation, added: readonly Booking[]): Situation {
  const bookings = [...situation.bookings, ...added].sort((a, b) => a.start - b.start);
  return { ...situation, bookings };
}

export function withoutBookings<B extends Booking>(
  situation: Situation<B>,
  gone: readonly Booking[],
): Situation<B> {
  return { ...situation, bookings: situation.bookings.filter((one) => !gone.includes(one)) };
}

export function withDailyMax(situation: Situation, dailyMaxMinutes: number): Situation {
  return { ...situation, preferences: { ...situation.preferences, dailyMaxMinutes } };
}
