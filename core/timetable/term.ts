import { object } from 'yup';
import { formRule } from '../records/formRule';
import { holidayEntity, type Holiday } from '../records/holiday';
import {
  TIMETABLE_CONFIG_ID,
  timetableConfigEntity,
  type TimetableConfig,
} from '../records/timetableConfig';
import type { Edit } from '../sync/edit';
import type { Timetable } from './timetable';

export type Term = Pick<
  TimetableConfig,
  'termStartsOn' | 'termEndsOn' | 'weekAStartsOn' | 'holidaysPauseRotation'
>;
export type HolidayDraft = Pick<Holiday, 'name'> & Record<'startsOn' | 'endsOn', string | null>;

const isInOrder = (first: string | null, last: string | null): boolean =>
  !first || !last || first <= last;
const OUT_OF_ORDER = 'The last day is before the first';

const { termStartsOn, termEndsOn, weekAStartsOn, holidaysPauseRotation } =
  timetableConfigEntity.fields;
const { name, startsOn, endsOn } = holidayEntity.fields;

export const termSchema = object({
  termStartsOn,
  termEndsOn: termEndsOn.test(
    formRule<Term>(OUT_OF_ORDER, (term) => isInOrder(term.termStartsOn, term.termEndsOn)),
  ),
  weekAStartsOn,
  holidaysPauseRotation,
});

export const holidaySchema = object({
  name: name.trim(),
  startsOn: startsOn.nonNullable('Pick the first day'),
  endsOn: endsOn
    .nonNullable('Pick the last day')
    .test(
      formRule<HolidayDraft>(OUT_OF_ORDER, (holiday) =>
        isInOrder(holiday.startsOn, holiday.endsOn),
      ),
    ),
});

/** Clears the grid and the old term's dates. Classes are archived, so past work keeps its colours. */
export function startNewTerm({ classes }: Timetable): Edit[] {
  return [
    ...classes.map(({ id }): Edit => ({ entity: 'classSlot', id, fields: { archived: true } })),
    {
      entity: 'timetableConfig',
      id: TIMETABLE_CONFIG_ID,
      fields: { termStartsOn: null, termEndsOn: null },
    },
  ];
}
