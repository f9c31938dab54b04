import { dateAt, type Zone } from '../time/zone';
import type { Booking } from './bookings';
import { bookStartOf, roomIn, type FreeTime } from './freeTime';
import type { Placement } from './packEarly';
import { evenLength, sessionLength } from './sessionLength';
import type { Task } from './tasks';

/** Lays a task out as a student would: in even sessions, on different days, done a day early. */
export function spread(task: Task, free: FreeTime, zone: Zone): Placement {
  const { sessionMinutes } = free.preferences;
  const dueDate = task.deadline < Infinity ? dateAt(task.deadline, zone) : null;
  const sessions: Booking[] = [];
  let left = task.minutes;

  while (left > 0) {
    const wanted = evenLength(left, sessionMinutes);
    const [best] = free.gaps
      .map((gap) => ({
        gap,
        minutes: sessionLength(left, wanted, roomIn(gap, free, task.deadline)),
        onDueDay: Number(gap.day.date === dueDate),
        ownSessions: sessions.filter(({ date }) => date === gap.day.date).length,
        // In whole sessions, so that a few minutes' difference does not put work off by days.
        load: Math.floor(gap.day.load / sessionMinutes),
      }))
      .filter(({ minutes }) => minutes > 0)
      .sort(
        (a, b) =>
          a.onDueDay - b.onDueDay ||
          b.minutes - a.minutes ||
          a.ownSessions - b.ownSessions ||
          a.load - b.load ||
          a.gap.start - b.gap.start,
      );
    if (!best) break;
    sessions.push(bookStartOf(best.gap, free, task.submissionId, best.minutes));
    left -= best.minutes;
  }
  return { task, sessions, left };
}
