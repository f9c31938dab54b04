import { defineEntity, type RecordFrom } from './entity';
import { flag, requiredText } from './fields';
import { submissionEntity } from './submission';

export const MAX_COURSE_NAME_LENGTH = 255;

/** A course that an import has seen, and what the student wants done with its work. */
export const courseEntity = defineEntity({
  fields: {
    name: requiredText('Course', MAX_COURSE_NAME_LENGTH),
    /** Null while the course's own name serves as the subject. */
    subject: submissionEntity.fields.subject,
    enabled: flag('Import').default(true),
  },
});

export type Course = RecordFrom<typeof courseEntity>;
