import { object } from 'yup';
import { defineEntity, type RecordFrom } from './entity';
import {
  choice,
  dateOrInstant,
  instant,
  plainDate,
  requiredText,
  text,
  uuid,
  wallTime,
  webAddress,
  wholeNumber,
} from './fields';
import { withdrawalFields } from './withdrawal';

export const MAX_TITLE_LENGTH = 120;
export const MAX_SUBJECT_LENGTH = 40;
const MAX_NOTES_LENGTH = 2000;

export const submissionEntity = defineEntity({
  fields: {
    title: requiredText('Title', MAX_TITLE_LENGTH),
    subject: text('Subject', MAX_SUBJECT_LENGTH).nullable().default(null),
    dueAt: dateOrInstant('Due date').nullable().default(null),
    notes: text('Notes', MAX_NOTES_LENGTH).nullable().default(null),
    status: choice('Status', ['open', 'done']).defined(),
    doneAt: instant('Time done').nullable().default(null),
    source: choice('Source', ['manual', 'canvas', 'timetable', 'calendar']).defined(),
    externalId: text('External id', 500).nullable().default(null),
    externalUrl: webAddress('Link').nullable().default(null),
    googleTaskId: text('Google task', 200).nullable().default(null),
    estimateMinutes: wholeNumber('Estimate', 1, 6000).nullable().default(null),
    repeatId: uuid('Repeat').nullable().default(null),
    courseId: uuid('Course').nullable().default(null),
    /** The turn of its repeat that this stands for, wherever the student has since moved it. */
    turn: object({
      date: plainDate('Date of the turn').defined(),
      time: wallTime('Time of the turn').nullable().defined(),
    })
      .label('Turn')
      .noUnknown()
      .nullable()
      .default(null),
    ...withdrawalFields,
  },
  together: [
    ['status', 'doneAt'],
    ['deleted', 'withdrawn'],
  ],
  serverOnly: ['googleTaskId'],
});

export type Submission = RecordFrom<typeof submissionEntity>;
