import type { Edit } from '@foredue/core/sync/edit';
import { toInstant } from '@foredue/core/time/instant';
import { addDays } from '@foredue/core/time/plainDate';
import { DAY, MINUTE } from '@foredue/core/time/units';
import { timeOf, todayOf, type Clock } from '@foredue/core/time/zone';
import type { Subject } from './timetable';
import { session, work } from './work';

type Finished = [
  daysAgo: number,
  subject: Subject,
  title: string,
  estimate: number,
  sittings: number[],
];

/** A sitting a day, the last of them on the day that the work was finished. */
const FINISHED: Finished[] = [
  [1, 'Maths', 'Completing the square', 45, [25, 30]],
  [2, 'French', 'Write about your town', 45, [20, 25]],
  [3, 'Biology', 'Enzymes practical write-up', 60, [35, 45]],
  [4, 'Physics', 'Speed and velocity graphs', 45, [35]],
  [6, 'History', 'Essay: Yalta and Potsdam', 90, [45, 40, 45]],
  [7, 'Maths', 'Factorising practice', 30, [35]],
  [8, 'English', 'Annotate act 2', 45, [25, 25]],
  [9, 'Chemistry', 'Moles calculations', 45, [30, 30]],
  [10, 'Art', 'Tonal studies', 60, [45, 40]],
  [13, 'French', 'Perfect tense exercises', 30, [25]],
  [14, 'Physics', 'Hooke’s law write-up', 60, [30, 35]],
  [15, 'Maths', 'Simultaneous equations', 60, [40, 30]],
  [16, 'Biology', 'Revise for the cells test', 120, [45, 45, 50]],
  [17, 'English', 'Lady Macbeth paragraph', 30, [45]],
  [20, 'History', 'Cold War timeline', 45, [25, 25]],
  [21, 'Chemistry', 'Ionic bonding diagrams', 30, [25]],
  [22, 'Maths', 'Indices and surds', 45, [30, 25]],
  [23, 'Art', 'Artist research page', 90, [45, 60]],
  [24, 'French', 'Listening practice', 15, [20]],
  [27, 'English', 'Read act 1', 60, [30, 30]],
  [28, 'Physics', 'Energy stores questions', 30, [30]],
  [29, 'Biology', 'Microscope drawings', 45, [20, 25]],
  [30, 'Maths', 'Straight-line graphs', 30, [40]],
  [31, 'History', 'Notes on the Grand Alliance', 30, [35]],
  [34, 'Chemistry', 'Periodic table poster', 60, [45, 40]],
  [35, 'English', 'Jacobean context notes', 30, [30]],
];

const LATE_ONE_IN = 8;

export function finishedWork(clock: Clock): Edit[] {
  return FINISHED.flatMap(([daysAgo, subject, title, estimateMinutes, sittings], index) => {
    const doneOn = addDays(todayOf(clock), -daysAgo);
    const lastStart = timeOf(doneOn, '16:30', clock.zone);
    const sessions = [...sittings].reverse().map((minutes, daysBefore) => {
      const start = timeOf(addDays(doneOn, -daysBefore), `${16 + daysBefore}:30`, clock.zone);
      return session(title, String(daysBefore), 'completed', start, minutes);
    });
    const finished = work(title, {
      subject,
      estimateMinutes,
      dueAt: addDays(doneOn, index % LATE_ONE_IN === 4 ? -1 : 1),
      status: 'done',
      doneAt: toInstant(lastStart + 60 * MINUTE),
      createdAt: toInstant(lastStart - 6 * DAY),
    });
    return [finished, ...sessions];
  });
}
