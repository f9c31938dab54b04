import { groupBy } from '../collections/groupBy';
import type { Submission } from '../records/submission';
import { dueDateOf } from '../submissions/deadline';
import { addDays, type PlainDate } from '../time/plainDate';
import { totalMinutes } from '../time/totalMinutes';
import { todayOf, type Clock } from '../time/zone';
import { bookingsOf, type Booking } from './bookings';
import { freeTimeIn } from './freeTime';
import { packEarly } from './packEarly';
import { studyDays, WEEK_DAYS } from './studyDays';
import type { Task } from './tasks';
import { openSubmissions, type Workload } from './workload';

export interface DayLoad {
  date: PlainDate;
  /** Minutes planned or already focused. */
  loadMinutes: number;
  /** The minutes of work that the day could still take. */
  freeMinutes: number;
  isOverMaximum: boolean;
  due: Submission[];
}

const ENDLESS_WORK: Task = {
  submissionId: '',
  minutes: Infinity,
  deadline: Infinity,
  estimateMinutes: Infinity,
  isGuess: true,
};

/** Each of the next seven days, beginning with today. */
export function weekLoad(workload: Workload, clock: Clock): DayLoad[] {
  const { preferences } = workload;
  const days = studyDays(workload, WEEK_DAYS, clock);
  const bookings = bookingsOf(workload, clock);
  const free = freeTimeIn({ days, bookings, preferences, clock });
  const possible = packEarly([ENDLESS_WORK], free).flatMap(({ sessions }) => sessions);

  // Comparing text spares parsing every deadline. Two days cover any zone's offset.
  const from = addDays(todayOf(clock), -2);
  const until = addDays(todayOf(clock), WEEK_DAYS + 2);
  const dueSoon = openSubmissions(workload).filter(
    ({ dueAt }) => dueAt !== null && from <= dueAt && dueAt < until,
  );
  const dueOn = groupBy(dueSoon, ({ dueAt }) => dueAt && dueDateOf(dueAt, clock.zone));

  return days.map(({ date }) => {
    const minutesOf = (all: Booking[]): number =>
      totalMinutes(all.filter((one) => one.date === date));
    const loadMinutes = minutesOf(bookings);
    return {
      date,
      loadMinutes,
      freeMinutes: minutesOf(possible),
      isOverMaximum: loadMinutes > preferences.dailyMaxMinutes,
      due: dueOn.get(date) ?? [],
    };
  });
}
