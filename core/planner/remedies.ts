import { PACE_SETTINGS } from '../records/studyPreferences';
import { addDays, type PlainDate } from '../time/plainDate';
import { HOUR } from '../time/units';
import { dateAt, timeOf, wallTimeAt, type Clock } from '../time/zone';
import { planWeek } from './planWeek';
import { earliestFinish } from './shortfalls';
import { situationOf, withDailyMax, type Situation } from './situation';
import { studyDays } from './studyDays';
import { byUrgency, type Task } from './tasks';
import type { Workload } from './workload';

export type Remedy =
  | { kind: 'replan' }
  | { kind: 'raiseMaximum'; dailyMaxMinutes: number }
  | { kind: 'studyLater'; hours: number }
  | { kind: 'extension'; until: PlainDate }
  | { kind: 'trim'; estimateMinutes: number };

const EXTRA_MINUTES = [15, 30, 60, 90, 120, 150, 180];
const EXTRA_HOURS = [1, 2, 3];
const EXTRA_DAYS = [1, 2, 3, 4, 5, 6, 7];

function studyingLater(situation: Situation, extraHours: number): Situation {
  const days = situation.days.map((day) => {
    const midnight = timeOf(addDays(day.date, 1), '00:00', situation.clock.zone);
    const end = Math.min((day.hours?.end ?? 0) + extraHours * HOUR, midnight);
    return { ...day, hours: day.hours && { ...day.hours, end } };
  });
  return { ...situation, days };
}

function extended(situation: Situation, task: Task, until: PlainDate): Situation {
  const { zone } = situation.clock;
  const deadline = timeOf(until, wallTimeAt(task.deadline, zone), zone);
  const tasks = situation.tasks.map((other) =>
    other.submissionId === task.submissionId ? { ...other, deadline } : other,
  );
  return { ...situation, tasks: tasks.sort(byUrgency) };
}

/** What would make a submission fit. Each kind of change is tried in steps, smallest first. */
export function remediesFor(submissionId: string, workload: Workload, clock: Clock): Remedy[] {
  const situation = situationOf(workload, clock);
  const own = earliestFinish(situation).find(({ task }) => task.submissionId === submissionId);
  if (!own?.left) return [];
  const { task, left } = own;
  const fitsIn = (changed: Situation): boolean =>
    earliestFinish(changed).every(
      (one) => one.task.submissionId !== submissionId || one.left === 0,
    );
  const remedies: Remedy[] = [];

  const { shortfalls } = planWeek(workload, clock);
  if (shortfalls.every((one) => one.submissionId !== submissionId))
    remedies.push({ kind: 'replan' });

  const maximums = EXTRA_MINUTES.map((extra) =>
    Math.min(workload.preferences.dailyMaxMinutes + extra, PACE_SETTINGS.dailyMaxMinutes.max),
  );
  const dailyMaxMinutes = maximums.find((maximum) => fitsIn(withDailyMax(situation, maximum)));
  if (dailyMaxMinutes) remedies.push({ kind: 'raiseMaximum', dailyMaxMinutes });

  const hours = EXTRA_HOURS.find((extra) => fitsIn(studyingLater(situation, extra)));
  if (hours) remedies.push({ kind: 'studyLater', hours });

  const days = studyDays(workload, situation.days.length + EXTRA_DAYS.length, clock);
  const laterDates = EXTRA_DAYS.map((extra) => addDays(dateAt(task.deadline, clock.zone), extra));
  const until = laterDates.find((date) => fitsIn(extended({ ...situation, days }, task, date)));
  if (until) remedies.push({ kind: 'extension', until });

  const estimateMinutes = task.estimateMinutes - left;
  if (estimateMinutes > 0) remedies.push({ kind: 'trim', estimateMinutes });
  return remedies;
}
