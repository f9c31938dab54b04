import { toInstant } from '../time/instant';
import { HOUR } from '../time/units';
import type { Clock } from '../time/zone';
import { freeTimeIn, nextMark, roomIn } from './freeTime';
import type { ProposedSession } from './planChanges';
import { firstSessionLength } from './sessionLength';
import { situationOf } from './situation';
import { unbooked } from './tasks';
import type { Workload } from './workload';

/** Fills in a session that is planned by hand: the next free time, and a length that suits the work. */
export function suggestSession(
  { submissionId = null, plannedMinutes, place }: Partial<ProposedSession>,
  workload: Workload,
  clock: Clock,
): ProposedSession {
  const situation = situationOf(workload, clock);
  const { tasks, overdue, undated, bookings, preferences } = situation;
  const work = unbooked([...tasks, ...overdue, ...undated], bookings);
  const left = work.find((task) => task.submissionId === submissionId)?.minutes;
  const { sessionMinutes } = preferences;
  const minutes = plannedMinutes ?? firstSessionLength(left ?? sessionMinutes, sessionMinutes);

  const free = freeTimeIn(situation);
  const gap = free.gaps.find((one) => roomIn(one, free) >= minutes);
  return {
    submissionId,
    startAt: toInstant(gap?.start ?? nextMark(clock.now + HOUR)),
    plannedMinutes: minutes,
    place: place ?? preferences.place,
    placedBy: 'student',
  };
}
