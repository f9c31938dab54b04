import { defineEntity, type RecordFrom } from './entity';
import { plainDate, requiredText } from './fields';

export const holidayEntity = defineEntity({
  fields: {
    name: requiredText('Name', 60),
    startsOn: plainDate('First day').defined(),
    endsOn: plainDate('Last day').defined(),
  },
  together: [['startsOn', 'endsOn']],
});

export type Holiday = RecordFrom<typeof holidayEntity>;
