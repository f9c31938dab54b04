import { MINUTE } from '../time/units';
import { defineEntity, type RecordFrom } from './entity';
import { choice, instant, text, uuid, wholeNumber } from './fields';
import { withdrawalFields } from './withdrawal';

export const MAX_SESSION_MINUTES = 240;
const MAX_PLACE_LENGTH = 60;

export const focusSessionEntity = defineEntity({
  fields: {
    submissionId: uuid('Submission').nullable().default(null),
    startAt: instant('Start').defined(),
    place: text('Place', MAX_PLACE_LENGTH).nullable().default(null),
    plannedMinutes: wholeNumber('Duration', 1, MAX_SESSION_MINUTES).defined(),
    placedBy: choice('Placed by', ['student', 'planner']).default('student'),
    state: choice('State', [
      'planned',
      'running',
      'paused',
      'completed',
      'abandoned',
      'missed',
    ]).defined(),
    actualMinutes: wholeNumber('Minutes focused', 0, MAX_SESSION_MINUTES).default(0),
    /** When the student really began, which is seldom the planned start. */
    startedAt: instant('Time started').nullable().default(null),
    /** Time focused before the current run. */
    focusedMs: wholeNumber('Time focused', 0, MAX_SESSION_MINUTES * MINUTE).default(0),
    runStartedAt: instant('Start of the run').nullable().default(null),
    /** The device that last started or resumed the timer. Only it completes the session. */
    runDeviceId: uuid('Device').nullable().default(null),
    ...withdrawalFields,
  },
  together: [
    ['state', 'actualMinutes', 'startedAt', 'focusedMs', 'runStartedAt', 'runDeviceId'],
    ['deleted', 'withdrawn'],
  ],
});

export type FocusSession = RecordFrom<typeof focusSessionEntity>;
