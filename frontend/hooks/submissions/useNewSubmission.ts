import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  createSubmission,
  draftSchema,
  EMPTY_DRAFT,
  type SubmissionDraft,
} from '@foredue/core/submissions/draft';
import { dueNextClass } from '@foredue/core/submissions/dueChoices';
import { selectClock } from '@/store/clock/slice';
import { useAppSelector } from '@/store/hooks';
import { selectTimetable } from '@/store/records/selectors';
import { useEditForm, type EditForm } from '../forms/useEditForm';
import { useRecord } from '../records/useRecord';
import { useSave } from '../records/useSave';

export function useNewSubmission(classId: string | undefined): EditForm<SubmissionDraft> {
  const save = useSave();
  const clock = useAppSelector(selectClock);
  const timetable = useAppSelector(selectTimetable);
  const subject = useRecord('classSlot', classId)?.subject ?? '';
  // Fixed for the form's life, so that a second tap on Save cannot make a second submission.
  const [id] = useState(randomUUID);

  return useEditForm<SubmissionDraft>({
    schema: draftSchema,
    initial: { ...EMPTY_DRAFT, subject, ...dueNextClass(timetable, subject, clock) },
    onSave: (draft) =>
      save(createSubmission(id, draft, subject ? 'timetable' : 'manual', clock.zone)),
  });
}
