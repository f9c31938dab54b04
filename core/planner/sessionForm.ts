import { object, type AnyObjectSchema } from 'yup';
import { plainDate, wallTime } from '../records/fields';
import { focusSessionEntity } from '../records/focusSession';
import { formRule } from '../records/formRule';
import { nullIfBlank } from '../text/blank';
import { toInstant } from '../time/instant';
import { addDays, isPlainDate, type PlainDate } from '../time/plainDate';
import { MINUTE } from '../time/units';
import { isWallTime, type WallTime } from '../time/wallTime';
import { dateAt, timeOf, todayOf, wallTimeAt, type Clock, type Zone } from '../time/zone';
import type { ProposedSession } from './planChanges';

/** A session as the student types it. */
export interface SessionValues {
  submissionId: string | null;
  date: PlainDate;
  time: WallTime;
  minutes: string;
  place: string;
}

const MOST_DAYS_AHEAD = 366;

/** The clock is read at each check, since a form can stay open for long. */
export function sessionSchema(readClock: () => Clock): AnyObjectSchema {
  const { plannedMinutes, place } = focusSessionEntity.fields;
  const startsAhead = ({ date, time }: SessionValues): boolean => {
    const { now, zone } = readClock();
    return !isPlainDate(date) || !isWallTime(time) || timeOf(date, time, zone) >= now + MINUTE;
  };
  return object({
    date: plainDate('Date')
      .required('Pick a date')
      .test(
        'near',
        'Pick a date within the next year',
        (date) => !date || date <= addDays(todayOf(readClock()), MOST_DAYS_AHEAD),
      ),
    time: wallTime('Start time')
      .required('Pick a start time')
      .test(formRule('The start must be at least 1 minute from now', startsAhead)),
    minutes: plannedMinutes,
    place,
  });
}

export function sessionValuesOf(session: ProposedSession, zone: Zone): SessionValues {
  const start = Date.parse(session.startAt);
  return {
    submissionId: session.submissionId,
    date: dateAt(start, zone),
    time: wallTimeAt(start, zone),
    minutes: String(session.plannedMinutes),
    place: session.place ?? '',
  };
}

/** From here on the session is the student's, and the planner leaves it where it is. */
export function sessionFrom(values: SessionValues, zone: Zone): ProposedSession {
  return {
    submissionId: values.submissionId,
    startAt: toInstant(timeOf(values.date, values.time, zone)),
    plannedMinutes: Number(values.minutes),
    place: nullIfBlank(values.place),
    placedBy: 'student',
  };
}
