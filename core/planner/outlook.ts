import type { PlainDate } from '../time/plainDate';
import { dateAt, type Clock } from '../time/zone';
import { freeTimeIn } from './freeTime';
import { packLate } from './packLate';
import { earliestFinish, shortfallsIn } from './shortfalls';
import { situationOf } from './situation';
import type { Workload } from './workload';

export type Outlook =
  /** The last day that still leaves room, counting all other work. */
  | { kind: 'startBy'; date: PlainDate }
  /** Sessions cover all that is left, and the next is on this day. */
  | { kind: 'planned'; date: PlainDate }
  | { kind: 'short'; minutes: number; isCertain: boolean };

/**
 * How each open submission stands, by its id. Work that is overdue, undated, beyond the horizon
 * or past its estimate has no outlook unless a session is planned for it.
 */
export function outlookFor(workload: Workload, clock: Clock): Map<string, Outlook> {
  const situation = situationOf(workload, clock);
  const outlooks = new Map<string, Outlook>();

  for (const { submissionId, start, minutesAhead } of situation.bookings) {
    if (submissionId === null || minutesAhead === 0 || outlooks.has(submissionId)) continue;
    const date = dateAt(Math.max(start, clock.now), clock.zone);
    outlooks.set(submissionId, { kind: 'planned', date });
  }

  // Only what fits is put off. The rest would push earlier work out, and blame that instead.
  const earliest = earliestFinish(situation);
  const placed = earliest.filter(({ sessions }) => sessions.length > 0);
  const fitting = placed.map(({ task, left }) => ({ ...task, minutes: task.minutes - left }));
  packLate(fitting, freeTimeIn(situation)).forEach(({ task, date, left }, at) => {
    const latest = date && left === 0 ? date : placed[at]!.sessions[0]!.date;
    const next = outlooks.get(task.submissionId);
    const startsSooner = next?.kind === 'planned' && next.date < latest;
    outlooks.set(task.submissionId, { kind: 'startBy', date: startsSooner ? next.date : latest });
  });

  for (const { submissionId, minutes, isCertain } of shortfallsIn(situation, earliest)) {
    outlooks.set(submissionId, { kind: 'short', minutes, isCertain });
  }
  return outlooks;
}
