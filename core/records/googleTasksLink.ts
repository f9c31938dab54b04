import { defineEntity, type RecordFrom } from './entity';
import { flag, text } from './fields';
import { derivedId } from './ids';
import { LINK_STATUS_FIELDS, linkStatusFields } from './linkStatus';

export const GOOGLE_TASKS_LINK_ID = derivedId('googleTasksLink');

export const googleTasksLinkEntity = defineEntity({
  fields: {
    /** Null once the list has been deleted in Google. */
    taskListId: text('Task list', 200).nullable().defined(),
    taskListTitle: text('Name of the task list', 1024).nullable().default(null),
    pushEnabled: flag('Push').default(false),
    /** Google has ended the grant. The choices above are kept for when it is given again. */
    needsConsent: flag('Needs consent').default(false),
    ...linkStatusFields,
  },
  serverOnly: ['taskListId', 'taskListTitle', 'pushEnabled', 'needsConsent', ...LINK_STATUS_FIELDS],
});

export type GoogleTasksLink = RecordFrom<typeof googleTasksLinkEntity>;
