import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, View } from 'react-native';
import type { SubmissionDraft } from '@foredue/core/submissions/draft';
import type { EditForm } from '@/hooks/forms/useEditForm';
import { useAppSelector } from '@/store/hooks';
import { selectSubjects } from '@/store/records/selectors';
import { Field } from '../forms/Field';
import { FormText } from '../forms/FormText';
import { MinuteChips } from '../forms/MinuteChips';
import { DueFields } from './DueFields';
import { RepeatFields } from './RepeatFields';
import { SubjectChips } from './SubjectChips';

const USUAL_ESTIMATES = [15, 30, 60, 120, 180, 300, 600];

interface Props extends EditForm<SubmissionDraft> {
  isNew?: boolean;
  /** The school sets the title and the due date. */
  isLinked?: boolean;
}

export function SubmissionFields({ isNew, isLinked, ...editor }: Props): ReactNode {
  const {
    form: { control },
    change,
    submit,
  } = editor;
  const [subject, estimate] = useWatch({ control, name: ['subject', 'estimateMinutes'] });
  const subjects = useAppSelector(selectSubjects);
  return (
    <>
      <FormText
        control={control}
        name="title"
        label="Title"
        placeholder="What do you have to hand in?"
        autoFocus={isNew}
        readOnly={isLinked}
        enterKeyHint="done"
        onSubmitEditing={Platform.OS === 'web' ? submit : undefined}
      />
      <View className="gap-3">
        <FormText
          control={control}
          name="subject"
          label="Subject"
          placeholder={subjects.length > 0 ? 'Pick one or type your own' : undefined}
        />
        <SubjectChips
          subjects={subjects}
          value={subject}
          onChange={(picked) => change({ subject: picked ?? '' })}
        />
      </View>
      {!isLinked && <DueFields {...editor} />}
      <FormText control={control} name="notes" label="Notes" multiline />
      <Field label="How long will it take?">
        <MinuteChips
          name="Estimate"
          usual={USUAL_ESTIMATES}
          value={estimate}
          onChange={(estimateMinutes) => change({ estimateMinutes })}
          onClear={() => change({ estimateMinutes: null })}
        />
      </Field>
      {!isLinked && <RepeatFields {...editor} />}
    </>
  );
}
