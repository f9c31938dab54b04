import { defineEntity, type RecordFrom } from './entity';
import { flag, requiredText, uuid } from './fields';
import { MAX_TITLE_LENGTH } from './submission';

/** Each step is its own record, so that steps ticked on different devices never compete. */
export const stepEntity = defineEntity({
  fields: {
    submissionId: uuid('Submission').defined(),
    title: requiredText('Step', MAX_TITLE_LENGTH),
    done: flag('Done').default(false),
  },
});

export type Step = RecordFrom<typeof stepEntity>;
