import { array, object } from 'yup';
import { defineEntity, type RecordFrom } from './entity';
import { flag, plainDate, wallTime, wholeNumber } from './fields';
import { derivedId } from './ids';

export const TIMETABLE_CONFIG_ID = derivedId('timetableConfig');
export const MAX_PERIODS = 12;

const period = object({
  index: wholeNumber('Period', 1, MAX_PERIODS).defined(),
  start: wallTime('Start').defined(),
  end: wallTime('End').defined(),
}).noUnknown();

const USUAL_PERIODS = [
  { index: 1, start: '08:30', end: '09:20' },
  { index: 2, start: '09:30', end: '10:20' },
  { index: 3, start: '10:40', end: '11:30' },
  { index: 4, start: '11:40', end: '12:30' },
  { index: 5, start: '13:20', end: '14:10' },
  { index: 6, start: '14:20', end: '15:10' },
];

export const timetableConfigEntity = defineEntity({
  fields: {
    periodsPerDay: wholeNumber('Periods per day', 1, MAX_PERIODS).default(USUAL_PERIODS.length),
    periods: array(period.defined()).label('Periods').max(MAX_PERIODS).default(USUAL_PERIODS),
    showWeekend: flag('Show weekend').default(false),
    weekAStartsOn: plainDate('Start of week A').nullable().default(null),
    holidaysPauseRotation: flag('Holidays pause the rotation').default(false),
    termStartsOn: plainDate('Start of term').nullable().default(null),
    termEndsOn: plainDate('End of term').nullable().default(null),
  },
  together: [
    ['periodsPerDay', 'periods'],
    ['termStartsOn', 'termEndsOn'],
  ],
  onlyId: TIMETABLE_CONFIG_ID,
});

export type TimetableConfig = RecordFrom<typeof timetableConfigEntity>;
