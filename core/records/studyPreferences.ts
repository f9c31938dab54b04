import { array, object, type NumberSchema } from 'yup';
import type { WallTime } from '../time/wallTime';
import { defineEntity, type RecordFrom } from './entity';
import { wallTime, wholeNumber } from './fields';
import { focusSessionEntity, MAX_SESSION_MINUTES } from './focusSession';
import { formRule } from './formRule';
import { derivedId } from './ids';

export const STUDY_PREFERENCES_ID = derivedId('studyPreferences');

/** As the end of a day's study hours, this is the midnight that closes the day. */
export const MIDNIGHT: WallTime = '00:00';

function isInOrder({ start, end }: Record<'start' | 'end', WallTime | null>): boolean {
  return !start || !end || end === MIDNIGHT || start < end;
}

const dayHours = object({
  weekday: wholeNumber('Weekday', 1, 7).defined(),
  start: wallTime('Start').required('Pick a start time'),
  end: wallTime('End')
    .required('Pick an end time')
    .test(formRule('The end must be after the start', isInOrder)),
}).noUnknown();

/** In minutes. */
export const PACE_SETTINGS = {
  dailyMaxMinutes: { label: 'Daily maximum', min: 15, max: 960, step: 15 },
  sessionMinutes: { label: 'Session length', min: 15, max: MAX_SESSION_MINUTES, step: 5 },
  breakMinutes: { label: 'Break', min: 0, max: 60, step: 5 },
  weeklyGoalMinutes: { label: 'Weekly goal', min: 30, max: 6000, step: 30 },
};

function pace(name: keyof typeof PACE_SETTINGS): NumberSchema {
  const { label, min, max } = PACE_SETTINGS[name];
  return wholeNumber(label, min, max);
}

export const USUAL_STUDY_HOURS = [
  ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '16:00', end: '21:00' })),
  ...[6, 7].map((weekday) => ({ weekday, start: '10:00', end: '18:00' })),
];

export const studyPreferencesEntity = defineEntity({
  fields: {
    /** A weekday that is left out is a day off. */
    studyHours: array(dayHours.defined()).label('Study hours').max(7).default(USUAL_STUDY_HOURS),
    dailyMaxMinutes: pace('dailyMaxMinutes').default(180),
    sessionMinutes: pace('sessionMinutes').default(60),
    breakMinutes: pace('breakMinutes').default(10),
    place: focusSessionEntity.fields.place,
    weeklyGoalMinutes: pace('weeklyGoalMinutes').default(300),
  },
  onlyId: STUDY_PREFERENCES_ID,
});

export type StudyPreferences = RecordFrom<typeof studyPreferencesEntity>;
