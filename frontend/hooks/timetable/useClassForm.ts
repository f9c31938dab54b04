import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  classDraftOf,
  classSchema,
  deleteClass,
  newClassDraft,
  saveClass,
  type ClassDraft,
} from '@foredue/core/timetable/classDraft';
import { occupantOf } from '@foredue/core/timetable/grid';
import type { Routes } from '@/app/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { SUBJECT_COLORS } from '@/theme/subjectColors';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useRecord } from '../records/useRecord';
import { useSave } from '../records/useSave';

export function useClassForm(
  params: Routes['EditClass'] = {},
): EditForm<ClassDraft> & { remove?: () => Promise<void> } {
  const save = useSave();
  const timetable = useAppSelector(selectTimetable);
  const [slot] = useState(useRecord('classSlot', params.id));
  const [id] = useState(slot?.id ?? randomUUID);
  const opened = slot && classDraftOf(slot);

  const editor: EditForm<ClassDraft> = useEditForm({
    schema: classSchema,
    initial: opened ?? newClassDraft(timetable, params, SUBJECT_COLORS),
    async onSave(draft) {
      const occupant = occupantOf(timetable, { id, ...draft });
      if (!occupant) return save(saveClass(timetable, id, opened, draft));
      const week = occupant.week ? ` in week ${occupant.week}` : '';
      editor.form.setError('period', {
        message: `${occupant.subject} already has this period${week}`,
      });
      return false;
    },
  });

  const remove = async (): Promise<void> => {
    if (await save(deleteClass(timetable, id), 'Class deleted')) editor.close();
  };
  return { ...editor, remove: slot && remove };
}
