import { useState } from 'react';
import { object } from 'yup';
import { changedFields } from '@foredue/core/records/changedFields';
import {
  studyPreferencesEntity,
  type StudyPreferences,
} from '@foredue/core/records/studyPreferences';
import { nullIfBlank } from '@foredue/core/text/blank';
import { useAppSelector } from '@/store/hooks';
import { selectStudyPreferences } from '@/store/records/selectors';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useSave } from '../records/useSave';

const schema = object(studyPreferencesEntity.fields);

export function usePreferencesForm(): EditForm<StudyPreferences> {
  const save = useSave();
  const [opened] = useState(useAppSelector(selectStudyPreferences));
  return useEditForm({
    schema,
    initial: opened,
    onSave(values) {
      const fields = changedFields(opened, { ...values, place: nullIfBlank(values.place) });
      return save([{ entity: 'studyPreferences', id: opened.id, fields }]);
    },
  });
}
