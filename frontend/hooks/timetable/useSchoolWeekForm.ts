import { useState } from 'react';
import { object } from 'yup';
import { changedFields } from '@foredue/core/records/changedFields';
import { formRule } from '@foredue/core/records/formRule';
import {
  TIMETABLE_CONFIG_ID,
  timetableConfigEntity,
  type TimetableConfig,
} from '@foredue/core/records/timetableConfig';
import { plural } from '@foredue/core/text/plural';
import { isCellShown } from '@foredue/core/timetable/grid';
import { periodProblems } from '@foredue/core/timetable/periods';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { useConfirm } from '../feedback/useAsk';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useSave } from '../records/useSave';

export type SchoolWeek = Pick<TimetableConfig, 'periodsPerDay' | 'periods' | 'showWeekend'>;

const { fields } = timetableConfigEntity;
const schema = object({
  periodsPerDay: fields.periodsPerDay,
  periods: fields.periods.test(
    formRule<SchoolWeek>(
      'Check the times of the periods',
      (week) => periodProblems(week).size === 0,
    ),
  ),
  showWeekend: fields.showWeekend,
});

export function useSchoolWeekForm(): EditForm<SchoolWeek> {
  const save = useSave();
  const confirm = useConfirm();
  const { config, classes } = useAppSelector(selectTimetable);
  const { periodsPerDay, periods, showWeekend } = config;
  const [opened] = useState({ periodsPerDay, periods, showWeekend });

  return useEditForm({
    schema,
    initial: opened,
    async onSave(saved) {
      const hidden = classes.filter(
        (slot) => !slot.archived && isCellShown(config, slot) && !isCellShown(saved, slot),
      );
      const question = {
        title: `Hide ${plural(hidden.length, 'class', 'classes')}?`,
        message: 'Nothing is deleted. Classes come back when their period or day does.',
        action: 'Hide',
        isDestructive: false,
      };
      if (hidden.length > 0 && !(await confirm(question))) return false;
      return save([
        {
          entity: 'timetableConfig',
          id: TIMETABLE_CONFIG_ID,
          fields: changedFields(opened, saved),
        },
      ]);
    },
  });
}
