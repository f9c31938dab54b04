import { toInstant } from '../time/instant';
import type { Clock } from '../time/zone';
import { sessionsInTheWay } from './makeRoom';
import type { PlanChanges } from './planChanges';
import { proposeSessions } from './proposeSessions';
import { shortfallsIn, type Shortfall } from './shortfalls';
import { situationOf, withBookings, withoutBookings, type Situation } from './situation';
import { staleSessions } from './staleSessions';
import { withoutSessions } from './tasks';
import type { Workload } from './workload';

export interface WeekPlan extends PlanChanges {
  /** The work that will not fit even so. */
  shortfalls: Shortfall[];
  /** The work that is left to the student, since no session could end by its deadline. */
  overdueIds: string[];
}

/** Work that gives way may push later work in its turn. The bound keeps the worst case quick. */
const MOST_ROUNDS = 20;

/** Makes room and fills it until that changes nothing, so that planning again adds nothing. */
function settle(situation: Situation, roundsLeft = MOST_ROUNDS): Situation {
  const cleared = withoutBookings(situation, sessionsInTheWay(situation));
  const proposed = proposeSessions(cleared);
  if (proposed.length === 0 || roundsLeft === 0) return situation;
  return settle(withBookings(cleared, proposed), roundsLeft - 1);
}

/** Plans the next seven days, changing as little of an earlier plan as it can. */
export function planWeek(workload: Workload, clock: Clock): WeekPlan {
  const before = situationOf(workload, clock);
  const after = settle(withoutBookings(before, staleSessions(before)));
  return {
    added: withoutBookings(after, before.bookings).bookings.map((booking) => ({
      submissionId: booking.submissionId,
      startAt: toInstant(booking.start),
      plannedMinutes: booking.minutes,
      place: workload.preferences.place,
      placedBy: 'planner',
    })),
    removed: withoutBookings(before, after.bookings).bookings.map(({ session }) => session),
    shortfalls: shortfallsIn(after),
    overdueIds: withoutSessions(after.overdue, after.bookings).map((task) => task.submissionId),
  };
}
