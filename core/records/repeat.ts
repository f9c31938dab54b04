import { defineEntity, type RecordFrom } from './entity';
import { choice, plainDate, wallTime } from './fields';
import { submissionEntity } from './submission';

const { title, subject, notes, estimateMinutes } = submissionEntity.fields;

export const repeatEntity = defineEntity({
  fields: {
    title,
    subject,
    notes,
    estimateMinutes,
    frequency: choice('Repeat', ['weekly', 'fortnightly', 'everyClass']).defined(),
    startsOn: plainDate('First date').defined(),
    endsOn: plainDate('Last date').nullable().default(null),
    dueTime: wallTime('Due time').nullable().default(null),
    /** Where it was last changed "from here on". Occurrences up to this date stay as they are. */
    appliesAfter: plainDate('Date of the last change').nullable().default(null),
  },
});

export type Repeat = RecordFrom<typeof repeatEntity>;
