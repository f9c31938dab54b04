import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { isSameSubject } from '@foredue/core/subjects/subjectKey';
import type { SubmissionDraft } from '@foredue/core/submissions/draft';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { useAppSelector } from '@/store/hooks';
import { selectClasses } from '@/store/records/selectors';
import { Field } from '../forms/Field';
import { FormPicker } from '../forms/FormPicker';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/ChipChoice';
import { Hint } from '../ui/Hint';
import { FREQUENCIES } from './repeatLabels';

export function RepeatFields({ form: { control }, change }: EditForm<SubmissionDraft>): ReactNode {
  const [frequency, subject] = useWatch({ control, name: ['frequency', 'subject'] });
  const [isOpen, setIsOpen] = useState(frequency !== null);
  const hasClasses = useAppSelector(selectClasses).some(
    (slot) => !slot.archived && isSameSubject(slot.subject, subject ?? ''),
  );

  if (!isOpen) {
    return (
      <Button
        compact
        kind="plain"
        icon="repeat"
        label="Make it repeat"
        className="-ml-3 self-start"
        onPress={() => {
          setIsOpen(true);
          change({ frequency: 'weekly' });
        }}
      />
    );
  }
  return (
    <>
      <Field label="Repeat">
        <ChipChoice
          name="Repeat"
          options={FREQUENCIES}
          value={frequency}
          onChange={(picked) =>
            change({ frequency: picked, ...(picked === null && { endsOn: null }) })
          }
        />
        <Hint tone="warning">
          {frequency === 'everyClass' &&
            !hasClasses &&
            'Nothing will repeat until this subject is on your timetable.'}
        </Hint>
      </Field>
      {frequency !== null && (
        <FormPicker
          control={control}
          name="endsOn"
          mode="date"
          label="Last date (optional)"
          optional
        />
      )}
    </>
  );
}
