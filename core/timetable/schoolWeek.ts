import { object } from 'yup';
import type { ClassSlot } from '../records/classSlot';
import { formRule } from '../records/formRule';
import { timetableConfigEntity, type TimetableConfig } from '../records/timetableConfig';
import { isCellShown } from './grid';
import { periodProblems } from './periods';
import type { Timetable } from './timetable';

export type SchoolWeek = Pick<TimetableConfig, 'periodsPerDay' | 'periods' | 'showWeekend'>;

const { fields } = timetableConfigEntity;
export const schoolWeekSchema = object({
  periodsPerDay: fields.periodsPerDay,
  periods: fields.periods.test(
    formRule<SchoolWeek>(
      'Check the times of the periods',
      (week) => periodProblems(week).size === 0,
    ),
  ),
  showWeekend: fields.showWeekend,
});

export function classesHiddenBy(week: SchoolWeek, { config, classes }: Timetable): ClassSlot[] {
  return classes.filter(
    (slot) => !slot.archived && isCellShown(config, slot) && !isCellShown(week, slot),
  );
}
