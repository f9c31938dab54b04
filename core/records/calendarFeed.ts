import { defineEntity, type RecordFrom } from './entity';
import { requiredText } from './fields';
import { LINK_STATUS_FIELDS, linkStatusFields } from './linkStatus';

/** A school calendar that the server reads. Its address is a secret, and is not synced. */
export const calendarFeedEntity = defineEntity({
  fields: { host: requiredText('Host', 255), ...linkStatusFields },
  serverOnly: ['host', ...LINK_STATUS_FIELDS],
});

export type CalendarFeed = RecordFrom<typeof calendarFeedEntity>;
