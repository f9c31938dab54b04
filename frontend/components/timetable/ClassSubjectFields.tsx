import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { subjectKey } from '@foredue/core/subjects/subjectKey';
import { classBySubject } from '@foredue/core/subjects/subjects';
import type { ClassDraft } from '@foredue/core/timetable/classDraft';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { useAppSelector } from '@/store/hooks';
import { selectClasses, selectSubjects } from '@/store/records/selectors';
import { FieldPair } from '../forms/FieldPair';
import { FormText } from '../forms/FormText';
import { TextField } from '../forms/TextField';
import { SubjectChips } from '../submissions/SubjectChips';
import { ColorSwatches } from './ColorSwatches';

export function ClassSubjectFields({ form, change, submit }: EditForm<ClassDraft>): ReactNode {
  const { control } = form;
  const { errors } = useFormState({ control });
  const [subject, color] = useWatch({ control, name: ['subject', 'color'] });
  const subjects = useAppSelector(selectSubjects);
  const known = classBySubject(useAppSelector(selectClasses));

  const type = (typed: string): void =>
    change({ subject: typed, color: known.get(subjectKey(typed))?.color ?? color });
  const pick = (picked: string | null): void => {
    const usual = known.get(subjectKey(picked ?? ''));
    change({
      subject: picked ?? '',
      ...(usual && { room: usual.room, teacherLabel: usual.teacherLabel, color: usual.color }),
    });
  };

  return (
    <>
      <View className="gap-3">
        <TextField
          label="Subject"
          autoFocus={subjects.length === 0}
          value={subject}
          onChangeText={type}
          onSubmitEditing={Platform.OS === 'web' ? submit : undefined}
          error={errors.subject?.message}
        />
        <SubjectChips subjects={subjects} value={subject} onChange={pick} />
      </View>
      <FieldPair>
        <FormText control={control} name="room" label="Room" />
        <FormText control={control} name="teacherLabel" label="Teacher" autoCapitalize="words" />
      </FieldPair>
      <ColorSwatches value={color} onChange={(picked) => change({ color: picked })} />
    </>
  );
}
