import type { Repeat } from '../records/repeat';
import type { Submission } from '../records/submission';
import { addDays, daysBetween, type PlainDate } from '../time/plainDate';
import type { Zone } from '../time/zone';
import { lessonsBetween } from '../timetable/lessons';
import { timesOf } from '../timetable/periods';
import type { Timetable } from '../timetable/timetable';

/** A day on which a repeat falls due. Its time is the wall clock's, so every zone agrees on it. */
export type Turn = NonNullable<Submission['turn']>;

const DAYS_APART = { weekly: 7, fortnightly: 14 };

/** A repeat's turns from one date to another, inclusive and in order, at most one a day. */
export function turnsBetween(
  repeat: Repeat,
  timetable: Timetable,
  from: PlainDate,
  to: PlainDate,
  zone: Zone,
): Turn[] {
  const { frequency, subject, startsOn, endsOn, dueTime } = repeat;
  const first = from > startsOn ? from : startsOn;
  const last = endsOn !== null && endsOn < to ? endsOn : to;

  if (frequency === 'everyClass') {
    if (subject === null) return [];
    return [...lessonsBetween(timetable, first, last, zone, subject)]
      .filter(({ date }, at, lessons) => date !== lessons[at - 1]?.date)
      .map(({ date, slot }) => ({ date, time: timesOf(timetable.config, slot).start }));
  }

  const apart = DAYS_APART[frequency];
  const turns: Turn[] = [];
  let date = addDays(startsOn, Math.ceil(daysBetween(startsOn, first) / apart) * apart);
  for (; date <= last; date = addDays(date, apart)) turns.push({ date, time: dueTime });
  return turns;
}
