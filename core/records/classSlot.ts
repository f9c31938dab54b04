import { defineEntity, type RecordFrom } from './entity';
import { choice, flag, hexColor, requiredText, text, wallTime, wholeNumber } from './fields';
import { MAX_SUBJECT_LENGTH } from './submission';
import { MAX_PERIODS } from './timetableConfig';

export const classSlotEntity = defineEntity({
  fields: {
    subject: requiredText('Subject', MAX_SUBJECT_LENGTH),
    room: text('Room', 60).nullable().default(null),
    teacherLabel: text('Teacher', 60).nullable().default(null),
    color: hexColor('Colour').defined(),
    weekday: wholeNumber('Weekday', 1, 7).defined(),
    period: wholeNumber('Period', 1, MAX_PERIODS).defined(),
    /** Null for a class that meets every week. */
    week: choice('Week', ['A', 'B']).nullable().default(null),
    startTime: wallTime('Start').nullable().default(null),
    endTime: wallTime('End').nullable().default(null),
    /** A class of a past term. It is off the grid, but its subject keeps its colour. */
    archived: flag('Archived').default(false),
  },
  together: [
    ['weekday', 'period', 'week'],
    ['startTime', 'endTime'],
  ],
});

export type ClassSlot = RecordFrom<typeof classSlotEntity>;
