import { defineEntity, type RecordFrom } from './entity';
import { flag, text } from './fields';
import { LINK_STATUS_FIELDS, linkStatusFields } from './linkStatus';

export const googleTasksLinkEntity = defineEntity({
  fields: {
    taskListId: text('Task list', 200).defined(),
    pushEnabled: flag('Push').default(false),
    ...linkStatusFields,
  },
  serverOnly: ['taskListId', 'pushEnabled', ...LINK_STATUS_FIELDS],
});

export type GoogleTasksLink = RecordFrom<typeof googleTasksLinkEntity>;
