import { totalMinutes } from '../time/totalMinutes';
import type { SessionBooking } from './bookings';
import type { Situation } from './situation';
import { overlaps } from './span';
import { minutesCovered } from './tasks';

/** The planner's own sessions that a change has since put against the rules, or made needless. */
export function staleSessions(situation: Situation<SessionBooking>): SessionBooking[] {
  const { days, bookings, preferences } = situation;
  const tasks = [...situation.tasks, ...situation.overdue, ...situation.undated];
  // Starting late or working extra today is no reason to redo the plan, so only plans count here.
  const kept = bookings.filter(
    ({ isMovable, session }) => !isMovable && session.state === 'planned',
  );

  function suitsItsDay(booking: SessionBooking): boolean {
    const { hours, lessons = [] } = days.find(({ date }) => date === booking.date) ?? {};
    if (!hours || booking.start < hours.start || booking.end > hours.end) return false;
    if ([...lessons, ...kept].some((other) => overlaps(other, booking))) return false;
    const load = totalMinutes(kept.filter(({ date }) => date === booking.date));
    return load + booking.minutes <= preferences.dailyMaxMinutes;
  }

  function servesItsWork({ submissionId, end }: SessionBooking): boolean {
    const task = tasks.find((other) => other.submissionId === submissionId);
    if (!task) return true;
    const own = kept.filter((other) => other.submissionId === submissionId);
    return end <= task.deadline && minutesCovered(task, own) < task.minutes;
  }

  const stale: SessionBooking[] = [];
  for (const booking of bookings.filter(({ isMovable }) => isMovable)) {
    (suitsItsDay(booking) && servesItsWork(booking) ? kept : stale).push(booking);
  }
  return stale;
}
