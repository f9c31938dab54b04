import { defineEntity, type RecordFrom } from './entity';
import { wholeNumber } from './fields';
import { focusSessionEntity, MAX_SESSION_MINUTES } from './focusSession';
import { derivedId } from './ids';

export const STUDY_PREFERENCES_ID = derivedId('studyPreferences');

export const studyPreferencesEntity = defineEntity({
  fields: {
    dailyMaxMinutes: wholeNumber('Daily maximum', 15, 960).default(180),
    sessionMinutes: wholeNumber('Session length', 15, MAX_SESSION_MINUTES).default(45),
    breakMinutes: wholeNumber('Break', 0, 60).default(10),
    place: focusSessionEntity.fields.place,
    weeklyGoalMinutes: wholeNumber('Weekly goal', 30, 6000).default(300),
  },
  onlyId: STUDY_PREFERENCES_ID,
});

export type StudyPreferences = RecordFrom<typeof studyPreferencesEntity>;
