import type { StudyPreferences } from '../records/studyPreferences';
import { daysBetween } from '../time/plainDate';
import { todayOf, type Clock } from '../time/zone';
import { bookingsOf, type Booking, type SessionBooking } from './bookings';
import { effortGauge } from './effort';
import { createHandInResolver } from './handIn';
import { studyDays, WEEK_DAYS, type StudyDay } from './studyDays';
import { byUrgency, taskOf, workInSight, type Task } from './tasks';
import type { Workload } from './workload';

/** A workload, read once into the planner's terms. A changed copy of it asks "what if?". */
export interface Situation<B extends Booking = Booking> {
  clock: Clock;
  preferences: StudyPreferences;
  /** Work with a deadline ahead, most urgent first. */
  tasks: readonly Task[];
  overdue: readonly Task[];
  undated: readonly Task[];
  /** From today to past the last deadline, and at least a week. */
  days: readonly StudyDay[];
  bookings: readonly B[];
}

export function situationOf(workload: Workload, clock: Clock): Situation<SessionBooking> {
  const work = workInSight(workload, clock);
  const today = todayOf(clock);
  const lastDue = work.reduce((last, { dueAt }) => (dueAt && dueAt > last ? dueAt : last), today);
  // Comparing text spares parsing every deadline. Two more days cover any zone's offset.
  const dayCount = daysBetween(today, lastDue.slice(0, 10)) + 3;
  const days = studyDays(workload, Math.max(WEEK_DAYS, dayCount), clock);

  const effortOf = effortGauge(workload, clock.now);
  const lessons = days.flatMap((day) => day.lessons);
  const getHandInTime = createHandInResolver(lessons, clock);
  const all = work.map((one) => taskOf(one.id, effortOf(one), getHandInTime(one))).sort(byUrgency);
  return {
    clock,
    preferences: workload.preferences,
    tasks: all.filter(({ deadline }) => deadline > clock.now && deadline < Infinity),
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
