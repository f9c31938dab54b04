import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { changedFields } from '@foredue/core/records/changedFields';
import { deletion } from '@foredue/core/sync/edit';
import { holidaySchema, type HolidayDraft } from '@foredue/core/timetable/term';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useRecord } from '../records/useRecord';
import { useSave } from '../records/useSave';

export function useHolidayForm(
  holidayId: string | undefined,
): EditForm<HolidayDraft> & { remove?: () => Promise<void> } {
  const save = useSave();
  const [opened] = useState(useRecord('holiday', holidayId));
  const [id] = useState(opened?.id ?? randomUUID);
  const { name = '', startsOn = null, endsOn = null } = opened ?? {};

  const editor = useEditForm<HolidayDraft>({
    schema: holidaySchema,
    initial: { name, startsOn, endsOn },
    onSave: (draft) =>
      save([{ entity: 'holiday', id, fields: changedFields(opened, holidaySchema.cast(draft)) }]),
  });
  const remove = async (): Promise<void> => {
    if (await save([deletion('holiday', id)], 'Holiday deleted')) editor.close();
  };
  return { ...editor, remove: opened && remove };
}
