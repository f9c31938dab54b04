import { array, object } from 'yup';
import type { WallTime } from '../time/wallTime';
import { defineEntity, type RecordFrom } from './entity';
import { wallTime, wholeNumber } from './fields';
import { focusSessionEntity, MAX_SESSION_MINUTES } from './focusSession';
import { derivedId } from './ids';

export const STUDY_PREFERENCES_ID = derivedId('studyPreferences');

/** As the end of a day's study hours, this is the midnight that closes the day. */
export const MIDNIGHT: WallTime = '00:00';

const dayHours = object({
  weekday: wholeNumber('Weekday', 1, 7).defined(),
  start: wallTime('Start').defined(),
  end: wallTime('End').defined(),
})
  .noUnknown()
  .test(
    'order',
    'The end must be after the start',
    ({ start, end }) => end === MIDNIGHT || start < end,
  );

export const USUAL_STUDY_HOURS = [
  ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '16:00', end: '21:00' })),
  ...[6, 7].map((weekday) => ({ weekday, start: '10:00', end: '18:00' })),
];

export const studyPreferencesEntity = defineEntity({
  fields: {
    /** A weekday that is left out is a day off. */
    studyHours: array(dayHours.defined()).label('Study hours').max(7).default(USUAL_STUDY_HOURS),
    dailyMaxMinutes: wholeNumber('Daily maximum', 15, 960).default(180),
    sessionMinutes: wholeNumber('Session length', 15, MAX_SESSION_MINUTES).default(60),
    breakMinutes: wholeNumber('Break', 0, 60).default(10),
    place: focusSessionEntity.fields.place,
    weeklyGoalMinutes: wholeNumber('Weekly goal', 30, 6000).default(300),
  },
  onlyId: STUDY_PREFERENCES_ID,
});

export type StudyPreferences = RecordFrom<typeof studyPreferencesEntity>;
