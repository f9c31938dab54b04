import { STUDY_PREFERENCES_ID } from '@foredue/core/records/studyPreferences';
import { TIMETABLE_CONFIG_ID } from '@foredue/core/records/timetableConfig';
import { clockAt } from '../../fixtures/clock';
import { aClass, aRecord, aSession, aSubmission } from '../../fixtures/records';

export const SAVED = clockAt('2027-01-11 18:00');
export const made = {
  createdAt: '2027-01-04T09:00:00.000Z',
  updatedAt: '2027-01-05T09:00:00.000Z',
};

export const essay = aSubmission({
  ...made,
  title: '読書感想文 "draft" 📚',
  subject: 'Français',
  notes: 'Line one\nLine two \\ </script>',
  dueAt: '2027-01-20',
  estimateMinutes: 90,
});

/** One of each kind of record that a student makes. */
export const term = {
  submission: [essay],
  step: [aRecord('step', { ...made, submissionId: essay.id, title: 'Outline', done: true })],
  repeat: [
    aRecord('repeat', { ...made, title: 'Words', frequency: 'weekly', startsOn: '2027-01-08' }),
  ],
  focusSession: [
    aSession({ ...made, submissionId: essay.id, state: 'completed', actualMinutes: 25 }),
  ],
  studyPreferences: [
    aRecord('studyPreferences', { ...made, id: STUDY_PREFERENCES_ID, sessionMinutes: 30 }),
  ],
  classSlot: [aClass({ ...made, week: 'B', room: 'B12' })],
  timetableConfig: [
    aRecord('timetableConfig', {
      ...made,
      id: TIMETABLE_CONFIG_ID,
      periodsPerDay: 1,
      periods: [{ index: 1, start: '09:00', end: '10:15' }],
    }),
  ],
  course: [aRecord('course', { ...made, name: 'Biology 101', subject: 'Biology' })],
  holiday: [
    aRecord('holiday', {
      ...made,
      name: 'Half term',
      startsOn: '2027-02-15',
      endsOn: '2027-02-19',
    }),
  ],
};
