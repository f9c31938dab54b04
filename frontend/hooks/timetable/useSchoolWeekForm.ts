import { useState } from 'react';
import { changedFields } from '@foredue/core/records/changedFields';
import { TIMETABLE_CONFIG_ID } from '@foredue/core/records/timetableConfig';
import { plural } from '@foredue/core/text/plural';
import {
  classesHiddenBy,
  schoolWeekSchema,
  type SchoolWeek,
} from '@foredue/core/timetable/schoolWeek';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { useConfirm } from '../feedback/useAsk';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useSave } from '../records/useSave';

export function useSchoolWeekForm(): EditForm<SchoolWeek> {
  const save = useSave();
  const confirm = useConfirm();
  const timetable = useAppSelector(selectTimetable);
  const { periodsPerDay, periods, showWeekend } = timetable.config;
  const [opened] = useState({ periodsPerDay, periods, showWeekend });

  return useEditForm({
    schema: schoolWeekSchema,
    initial: opened,
    async onSave(saved) {
      const hidden = classesHiddenBy(saved, timetable);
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
