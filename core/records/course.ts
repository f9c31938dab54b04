import { defineEntity, type RecordFrom } from './entity';
import { flag, requiredText } from './fields';
import { submissionEntity } from './submission';

/** A course that an import has seen, and what the student wants done with its work. */
export const courseEntity = defineEntity({
  fields: {
    name: requiredText('Course', 255),
    subject: submissionEntity.fields.subject,
    enabled: flag('Import').default(true),
  },
  serverOnly: ['name'],
});

export type Course = RecordFrom<typeof courseEntity>;
